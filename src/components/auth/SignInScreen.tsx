import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { isApiError } from '@/apis/errors';
import { Banner, Button, FieldError, Text } from '@/components/core';
import { spacing } from '@/constants';
import { useSignIn } from '@/hooks/useAuth';
import { useFormSubmit } from '@/hooks/useFormSubmit';
import { getErrorMessage } from '@/lib/errorMessages';
import { useSessionStore } from '@/store/session';

import { AuthScreen } from './AuthScreen';
import { CurrentPasswordField } from './CurrentPasswordField';
import { EmailField } from './EmailField';
import { useTypedEmail } from './TypedEmailProvider';

/** After an expired session this is the first screen, and the root route leads back to it. */
function leaveSignIn(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/welcome');
}

export function SignInScreen(): ReactElement {
  const { t } = useTranslation('auth');
  const [email] = useTypedEmail();
  const hasExpired = useSessionStore((state) => state.hasExpired);
  const signIn = useSignIn();
  const form = useForm({ defaultValues: { email, password: '' } });
  const { isSubmitting, submitForm } = useFormSubmit(form, signIn.mutateAsync);

  return (
    <FormProvider {...form}>
      <AuthScreen
        illustration="shopping-bags"
        title={t('signIn.title')}
        subtitle={t('signIn.subtitle')}
        submitLabel={t('signIn.action')}
        isSubmitting={isSubmitting}
        onSubmit={submitForm}
        onBack={leaveSignIn}
      >
        {hasExpired && (
          <Banner
            icon="lock-clock"
            title={t('signIn.expiredTitle')}
            message={t('signIn.expiredMessage')}
          />
        )}
        <EmailField onSubmitEditing={() => form.setFocus('password')} />
        <View style={styles.password}>
          <CurrentPasswordField
            name="password"
            label={t('fields.password')}
            returnKeyType="go"
            onSubmitEditing={submitForm}
          />
          {isApiError(signIn.error, 'invalid_credentials') && (
            <FieldError message={getErrorMessage(signIn.error)} />
          )}
          <Button
            label={t('forgot.title')}
            variant="ghost"
            size="small"
            onPress={() => router.navigate('/forgot-password')}
            style={styles.forgotPassword}
          />
        </View>
        <View style={styles.signUp}>
          <Text variant="caption" color="muted">
            {t('signIn.noAccount')}
          </Text>
          <Button
            label={t('signUp.action')}
            variant="ghost"
            size="small"
            onPress={() => router.navigate('/sign-up')}
            style={styles.signUpButton}
          />
        </View>
      </AuthScreen>
    </FormProvider>
  );
}

const styles = StyleSheet.create({
  password: { gap: spacing.sm },
  forgotPassword: { alignSelf: 'flex-end', paddingHorizontal: 0 },
  signUp: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    marginTop: 'auto',
    marginBottom: -spacing.lg,
  },
  signUpButton: { paddingHorizontal: spacing.sm },
});
