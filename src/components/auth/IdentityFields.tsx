import type { ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type TextInputProps, useWindowDimensions, View } from 'react-native';

import { constraints } from '@/apis/constraints';
import { FormTextField } from '@/components/core';
import { spacing } from '@/constants';
import { getPhoneRules, getRequiredRules } from '@/lib/fieldRules';

const NAME_FIELD_MIN_WIDTH = 150;

export interface IdentityValues {
  lastName: string;
  firstName: string;
  phone: string;
}

/** All apply to the phone field, which comes last. */
interface IdentityFieldsProps extends Pick<TextInputProps, 'returnKeyType' | 'onSubmitEditing'> {
  isPhoneRequired?: boolean;
  hint?: string;
}

/** The `IdentityValues` of the enclosing `FormProvider`. */
export function IdentityFields({
  isPhoneRequired = true,
  ...phoneProps
}: IdentityFieldsProps): ReactElement {
  const { t } = useTranslation('auth');
  const { control, setFocus } = useFormContext<IdentityValues>();
  const { fontScale } = useWindowDimensions();
  const nameStyle = [styles.name, { flexBasis: NAME_FIELD_MIN_WIDTH * fontScale }];

  return (
    <>
      <View style={styles.names}>
        <FormTextField
          control={control}
          name="lastName"
          rules={getRequiredRules()}
          label={t('fields.lastName')}
          icon="person-outline"
          autoCapitalize="words"
          autoCorrect={false}
          autoComplete="family-name"
          maxLength={constraints.SignUpRequest.lastName.maxLength}
          returnKeyType="next"
          onSubmitEditing={() => setFocus('firstName')}
          style={nameStyle}
        />
        <FormTextField
          control={control}
          name="firstName"
          rules={getRequiredRules()}
          label={t('fields.firstName')}
          icon="person-outline"
          autoCapitalize="words"
          autoCorrect={false}
          autoComplete="given-name"
          maxLength={constraints.SignUpRequest.firstName.maxLength}
          returnKeyType="next"
          onSubmitEditing={() => setFocus('phone')}
          style={nameStyle}
        />
      </View>
      <FormTextField
        control={control}
        name="phone"
        rules={isPhoneRequired ? getPhoneRules() : undefined}
        label={t('fields.phone')}
        placeholder={t('fields.phonePlaceholder')}
        icon="phone-iphone"
        inputMode="tel"
        autoComplete="tel"
        maxLength={constraints.SignUpRequest.phone.maxLength}
        {...phoneProps}
      />
    </>
  );
}

const styles = StyleSheet.create({
  names: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md, rowGap: spacing.lg },
  name: { flexGrow: 1, flexShrink: 1 },
});
