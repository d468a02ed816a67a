import { type ReactElement, type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, DetailHeader, Footer, Screen, UnsavedChangesGuard } from '@/components/core';
import { showToast } from '@/lib/toast';

interface SettingsFormScreenProps {
  title: string;
  subtitle?: string;
  glow?: boolean;
  hasChanges: boolean;
  mutation: { isPending: boolean; isSuccess: boolean };
  onSave: () => unknown;
  children: ReactNode;
}

/** A screen with a Save button. It guards unsaved changes, and closes once `mutation` succeeds. */
export function SettingsFormScreen({
  title,
  subtitle,
  glow,
  hasChanges,
  mutation: { isPending, isSuccess },
  onSave,
  children,
}: SettingsFormScreenProps): ReactElement {
  const { t } = useTranslation('settings');

  useEffect(() => {
    if (isSuccess) {
      showToast({ type: 'success', title: t('saved') });
    }
  }, [isSuccess, t]);

  return (
    <Screen
      glow={glow}
      header={<DetailHeader title={title} subtitle={subtitle} />}
      footer={
        <Footer>
          <Button label={t('save')} disabled={!hasChanges} loading={isPending} onPress={onSave} />
        </Footer>
      }
    >
      <UnsavedChangesGuard hasChanges={hasChanges} isSaved={isSuccess} />
      {children}
    </Screen>
  );
}
