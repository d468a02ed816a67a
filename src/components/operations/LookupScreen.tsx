import { type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, type TextInput } from 'react-native';

import { ORDER_NUMBER_LENGTH } from '@/apis/operations';
import { EmptyState, Header, Screen, SearchField } from '@/components/core';

import { LookupResult } from './LookupResult';

/** A pasted number may come with spaces or a "#". */
function normalizeOrderNumber(text: string): string {
  return text.toUpperCase().replace(/[^A-Z0-9]/g, '');
}

export function LookupScreen(): ReactElement {
  const { t } = useTranslation('operations');
  const fieldRef = useRef<TextInput>(null);
  const [searchText, setSearchText] = useState('');
  const orderNumber = normalizeOrderNumber(searchText);

  function handleChangeText(text: string): void {
    setSearchText(text);
    if (normalizeOrderNumber(text).length === ORDER_NUMBER_LENGTH) Keyboard.dismiss();
  }

  function clearSearch(): void {
    setSearchText('');
    fieldRef.current?.focus();
  }

  return (
    <Screen glow header={<Header title={t('lookup.title')} subtitle={t('lookup.subtitle')} />}>
      <SearchField
        ref={fieldRef}
        label={t('lookup.field')}
        placeholder={t('lookup.field')}
        autoCapitalize="characters"
        value={searchText}
        onChangeText={handleChangeText}
        error={
          orderNumber.length > ORDER_NUMBER_LENGTH
            ? t('lookup.tooLong', { length: ORDER_NUMBER_LENGTH })
            : undefined
        }
      />
      {orderNumber.length === ORDER_NUMBER_LENGTH ? (
        <LookupResult key={orderNumber} orderNumber={orderNumber} onClear={clearSearch} />
      ) : (
        <EmptyState
          illustration="receipt"
          tone="action"
          title={t('lookup.promptTitle')}
          message={t('lookup.promptMessage', { length: ORDER_NUMBER_LENGTH })}
        />
      )}
    </Screen>
  );
}
