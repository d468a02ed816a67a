import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { OptionCard, Sheet } from '@/components/core';
import { spacing } from '@/constants';
import { useUpdateProfile } from '@/hooks/useMe';
import { getDeviceLanguage, type Language } from '@/locales/i18n';
import { setLanguageOverride, useLanguageStore } from '@/store/language';

const OVERRIDES: (Language | null)[] = [null, 'fr', 'en'];

interface LanguageSheetProps {
  visible: boolean;
  onClose: () => void;
}

export function LanguageSheet({ visible, onClose }: LanguageSheetProps): ReactElement {
  const { t } = useTranslation('account');
  const currentOverride = useLanguageStore((state) => state.languageOverride);
  const updateProfile = useUpdateProfile();

  /** The server changes first, so that emails and notifications never differ from the screens. */
  function selectLanguage(override: Language | null): void {
    updateProfile.mutate(
      { language: override ?? getDeviceLanguage() },
      {
        onSuccess() {
          setLanguageOverride(override);
          onClose();
        },
      },
    );
  }

  return (
    <Sheet
      visible={visible}
      onClose={onClose}
      title={t('language.title')}
      subtitle={t('language.subtitle')}
    >
      <View role="radiogroup" aria-label={t('language.title')} style={styles.options}>
        {OVERRIDES.map((override) => (
          <OptionCard
            key={override ?? 'device'}
            title={override ? t(`language.names.${override}`) : t('language.device')}
            description={override ? undefined : t(`language.names.${getDeviceLanguage()}`)}
            selected={override === currentOverride}
            disabled={updateProfile.isPending}
            onPress={() => selectLanguage(override)}
          />
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  options: { gap: spacing.sm },
});
