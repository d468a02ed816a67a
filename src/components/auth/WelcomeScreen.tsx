import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, Screen, Text } from '@/components/core';
import { spacing } from '@/constants';

import { WelcomeHero } from './WelcomeHero';

export function WelcomeScreen(): ReactElement {
  const { t } = useTranslation('auth');
  return (
    <Screen glow>
      <WelcomeHero />
      <View style={styles.text}>
        <Text variant="heading" color="gold">
          {t('welcome.brand')}
        </Text>
        <Text role="heading" variant="display">
          {t('welcome.title')}
        </Text>
        <Text color="secondary">{t('welcome.subtitle')}</Text>
      </View>
      <View style={styles.actions}>
        <Button label={t('signUp.action')} onPress={() => router.navigate('/sign-up')} />
        <Button
          label={t('signIn.action')}
          variant="secondary"
          onPress={() => router.navigate('/sign-in')}
        />
        <Button
          label={t('invitation.open')}
          variant="ghost"
          size="small"
          onPress={() => router.navigate('/accept-invitation')}
        />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  text: { gap: spacing.md },
  actions: { gap: spacing.md, marginTop: spacing.md, marginBottom: -spacing.md },
});
