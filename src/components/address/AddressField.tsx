import type { ReactElement } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Keyboard, StyleSheet, View } from 'react-native';

import type { AddressMatch } from '@/apis/addresses';
import { constraints } from '@/apis/constraints';
import { Banner, FieldError, Row, RowGroup, TextField } from '@/components/core';
import { colors, spacing } from '@/constants';
import { useAddressSuggestions } from '@/hooks/useAddressSuggestions';
import { getErrorMessage } from '@/lib/errorMessages';

import { type AddressDraft, findAddressProblem, isTownLevel } from './addressDraft';
import { AddressPin } from './AddressPin';

/** The `address` field of the enclosing FormProvider: suggestions while typing, then the pin. */
export function AddressField(): ReactElement {
  const { t } = useTranslation(['address', 'core', 'errors']);
  const { control } = useFormContext<{ address: AddressDraft }>();
  const {
    field: { ref, value: draft, onChange, onBlur },
    fieldState: { error },
  } = useController({
    control,
    name: 'address',
    rules: {
      validate: (value) => {
        const problem = findAddressProblem(value);
        return problem ? t(`errors.${problem}`) : true;
      },
    },
  });
  const suggestions = useAddressSuggestions(draft.match ? '' : draft.text);
  const textError =
    error && suggestions.hasNoMatch ? t('errors:fields.address_not_found') : error?.message;
  const hint = suggestions.hasNoMatch ? t('noMatchYet') : t('hint');

  function chooseMatch(match: AddressMatch): void {
    Keyboard.dismiss();
    onChange({ text: match.label, match, placedPin: null });
  }

  return (
    <View style={styles.field}>
      <TextField
        ref={ref}
        label={t('label')}
        icon="place"
        placeholder={t('placeholder')}
        value={draft.text}
        onChangeText={(text) => onChange({ text, match: null, placedPin: null })}
        onBlur={onBlur}
        error={draft.match ? undefined : textError}
        hint={draft.match || suggestions.matches.length > 0 ? undefined : hint}
        maxLength={constraints.CreateShopRequest.address.maxLength}
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="search"
        trailing={
          suggestions.isSearching && (
            <ActivityIndicator aria-hidden color={colors.textMuted} style={styles.progress} />
          )
        }
      />
      {suggestions.error && (
        <Banner
          icon="cloud-off"
          title={t('searchFailed')}
          message={getErrorMessage(suggestions.error)}
          action={{ label: t('core:retry'), onPress: suggestions.retry }}
        />
      )}
      {suggestions.matches.length > 0 && (
        <RowGroup>
          {suggestions.matches.map((match) => (
            <Row
              key={`${match.label}/${match.lat}`}
              icon={isTownLevel(match) ? 'location-city' : 'place'}
              tone={match.matchPrecision === 'houseNumber' ? 'success' : 'gold'}
              label={match.label}
              description={t(`precision.${match.matchPrecision}`)}
              onPress={() => chooseMatch(match)}
            />
          ))}
        </RowGroup>
      )}
      {draft.match && error?.message ? <FieldError message={error.message} /> : null}
      {draft.match && (
        <AddressPin
          match={draft.match}
          placedPin={draft.placedPin}
          onPlacePin={(placedPin) => onChange({ ...draft, placedPin })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.md },
  progress: { paddingRight: spacing.md },
});
