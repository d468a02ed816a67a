import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsTextLarge } from './breakpoints';
import { IconButton } from './IconButton';
import { TextField, type TextFieldProps } from './TextField';

interface SearchFieldProps extends TextFieldProps {
  value: string;
  onChangeText: (text: string) => void;
}

/** The label is also the placeholder, except with large text, which has room for one word. */
export function SearchField(props: SearchFieldProps): ReactElement {
  const { t } = useTranslation('core');
  const isTextLarge = useIsTextLarge();
  const clearButton = (
    <IconButton
      variant="ghost"
      color="muted"
      icon="cancel"
      label={t('clearSearch')}
      onPress={() => props.onChangeText('')}
    />
  );

  return (
    <TextField
      hideLabel
      role="searchbox"
      icon="search"
      placeholder={isTextLarge ? t('search') : props.label}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
      trailing={props.value ? clearButton : null}
      {...props}
    />
  );
}
