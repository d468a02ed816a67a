import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from './IconButton';
import { TextField, type TextFieldProps } from './TextField';

interface SearchFieldProps extends TextFieldProps {
  value: string;
  onChangeText: (text: string) => void;
}

/** The label is also the placeholder. */
export function SearchField(props: SearchFieldProps): ReactElement {
  const { t } = useTranslation('core');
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
      placeholder={props.label}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
      trailing={props.value ? clearButton : null}
      {...props}
    />
  );
}
