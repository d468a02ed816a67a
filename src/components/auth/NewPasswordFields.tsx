import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { constraints } from '@/apis/constraints';
import { FormTextField, Icon, Text } from '@/components/core';
import { sizes, spacing } from '@/constants';

const { minLength, maxLength } = constraints.SignUpRequest.password;

const PASSWORD_RULES = [
  { key: 'length', isMet: (password: string) => [...password].length >= minLength },
  { key: 'letter', isMet: (password: string) => /\p{L}/u.test(password) },
  { key: 'digit', isMet: (password: string) => /\d/.test(password) },
] as const;

const INPUT_PROPS = {
  icon: 'lock-outline',
  secureTextEntry: true,
  autoCapitalize: 'none',
  autoCorrect: false,
  autoComplete: 'new-password',
  passwordRules: `minlength: ${minLength}; required: lower; required: digit;`,
  maxLength,
} as const;

export interface NewPasswordValues {
  password: string;
  passwordConfirmation: string;
}

export const EMPTY_NEW_PASSWORD: NewPasswordValues = { password: '', passwordConfirmation: '' };

function PasswordChecklist(): ReactElement {
  const { t } = useTranslation('auth');
  const password = useWatch<NewPasswordValues, 'password'>({ name: 'password' });

  return (
    <View style={styles.checklist}>
      {PASSWORD_RULES.map((rule) => {
        const isMet = rule.isMet(password);
        const label = t(`passwordRules.${rule.key}`, { minLength });
        const color = isMet ? 'success' : 'muted';
        return (
          <View key={rule.key} style={styles.rule}>
            <Icon
              name={isMet ? 'check-circle' : 'radio-button-unchecked'}
              size={sizes.iconSmall}
              color={color}
            />
            <Text
              variant="small"
              color={color}
              aria-label={t(isMet ? 'passwordRules.met' : 'passwordRules.unmet', { rule: label })}
            >
              {label}
            </Text>
          </View>
        );
      })}
    </View>
  );
}

interface NewPasswordFieldsProps {
  label: string;
  onSubmit: () => void;
}

/** The `NewPasswordValues` of the enclosing `FormProvider`. They come last in the form. */
export function NewPasswordFields({ label, onSubmit }: NewPasswordFieldsProps): ReactElement {
  const { t } = useTranslation('auth');
  const { control, setFocus, getValues } = useFormContext<NewPasswordValues>();

  return (
    <>
      <View style={styles.password}>
        <FormTextField
          {...INPUT_PROPS}
          control={control}
          name="password"
          label={label}
          rules={{
            validate: (password) =>
              PASSWORD_RULES.every((rule) => rule.isMet(password)) ||
              t('passwordRules.error', { minLength }),
          }}
          returnKeyType="next"
          onSubmitEditing={() => setFocus('passwordConfirmation')}
        />
        <PasswordChecklist />
      </View>
      <FormTextField
        {...INPUT_PROPS}
        control={control}
        name="passwordConfirmation"
        label={t('fields.passwordConfirmation')}
        rules={{
          validate: (value) => value === getValues('password') || t('fields.passwordMismatch'),
        }}
        returnKeyType="done"
        onSubmitEditing={onSubmit}
      />
    </>
  );
}

const styles = StyleSheet.create({
  password: { gap: spacing.sm },
  checklist: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md, rowGap: spacing.xs },
  rule: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs + spacing.xxs },
});
