import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Button, Screen, Text } from '@/components/core';
import { spacing } from '@/constants';

import { WelcomeHero } from './WelcomeHero';

/** Below this width the title takes four lines at the display size. */
const DISPLAY_TITLE_MIN_WIDTH = 360;

export function WelcomeScreen(): ReactElement {
  const { t } = useTranslation('auth');
  const { width } = useWindowDimensions();
  return (
    <Screen glow>
      <WelcomeHero />
      <View style={styles.text}>
        <Text variant="heading" color="gold">
          {t('welcome.brand')}
        </Text>
        <Text role="heading" variant={width < DISPLAY_TITLE_MIN_WIDTH ? 'title' : 'display'}>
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
