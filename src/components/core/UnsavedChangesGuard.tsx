import { useNavigation } from 'expo-router';
import { type NavigationAction, usePreventRemove } from 'expo-router/react-navigation';
import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { ConfirmSheet } from './ConfirmSheet';
import { navigateBack } from './Header';

interface DiscardChangesSheetProps {
  visible: boolean;
  onClose: () => void;
  onDiscard: () => void;
}

export function DiscardChangesSheet({
  onDiscard,
  ...sheetProps
}: DiscardChangesSheetProps): ReactElement {
  const { t } = useTranslation('core');
  return (
    <ConfirmSheet
      {...sheetProps}
      title={t('discard.title')}
      message={t('discard.message')}
      confirmLabel={t('discard.confirm')}
      confirmVariant="danger"
      cancelLabel={t('discard.cancel')}
      onConfirm={onDiscard}
    />
  );
}

interface UnsavedChangesGuardProps {
  hasChanges: boolean;
  /** Once true, goes back without asking. */
  isSaved?: boolean;
}

/** Asks before the back button, a swipe or Android's back key removes the screen. */
export function UnsavedChangesGuard({
  hasChanges,
  isSaved = false,
}: UnsavedChangesGuardProps): ReactElement {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(hasChanges && !isSaved, ({ data }) => {
    Keyboard.dismiss();
    setBlockedAction(data.action);
  });

  useEffect(() => {
    if (isSaved) navigateBack();
  }, [isSaved]);

  function discardChanges(): void {
    setBlockedAction(null);
    if (blockedAction) navigation.dispatch(blockedAction);
  }

  return (
    <DiscardChangesSheet
      visible={blockedAction !== null}
      onClose={() => setBlockedAction(null)}
      onDiscard={discardChanges}
    />
  );
}
