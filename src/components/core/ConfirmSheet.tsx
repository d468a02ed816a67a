import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, type ButtonVariant } from './Button';
import { Sheet } from './Sheet';
import { Text } from './Text';

interface ConfirmSheetProps {
  visible: boolean;
  onClose: () => void;
  title: string;
  /** The name of what the action applies to. */
  subtitle?: string;
  message?: string;
  confirmLabel: string;
  confirmVariant?: ButtonVariant;
  cancelLabel?: string;
  /** The caller closes the sheet once the action has succeeded. */
  onConfirm: () => unknown;
  loading?: boolean;
  children?: ReactNode;
}

export function ConfirmSheet({
  message,
  confirmLabel,
  confirmVariant,
  cancelLabel,
  onConfirm,
  loading,
  children,
  ...sheetProps
}: ConfirmSheetProps): ReactElement {
  const { t } = useTranslation('core');
  return (
    <Sheet
      {...sheetProps}
      footer={
        <>
          <Button
            label={confirmLabel}
            variant={confirmVariant}
            loading={loading}
            onPress={onConfirm}
          />
          <Button
            label={cancelLabel ?? t('cancel')}
            variant="secondary"
            onPress={sheetProps.onClose}
          />
        </>
      }
    >
      {message ? <Text color="secondary">{message}</Text> : null}
      {children}
    </Sheet>
  );
}
