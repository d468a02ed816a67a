import { type ReactElement, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';

import { colors, durations, radii, sizes, spacing, type Tone, tones } from '@/constants';
import { clearActiveToast, restoreActiveToast } from '@/lib/toast';

import { type IconName, IconTile } from './Icon';
import { Text } from './Text';

interface ToastCardProps extends ToastConfigParams<unknown> {
  tone: Tone;
  icon: IconName;
}

function ToastCard({ tone, icon, text1, text2, isVisible }: ToastCardProps): ReactElement | null {
  if (!text1) return null;
  return (
    <View
      role="alert"
      aria-hidden={!isVisible}
      style={[styles.toast, { borderColor: tones[tone].border }]}
    >
      <IconTile round name={icon} tone={tone} />
      <View style={styles.text}>
        <Text variant="bodyStrong">{text1}</Text>
        {text2 ? (
          <Text variant="caption" color="secondary">
            {text2}
          </Text>
        ) : null}
      </View>
    </View>
  );
}

const toastConfig: ToastConfig = {
  success: (params) => <ToastCard {...params} tone="success" icon="check" />,
  error: (params) => <ToastCard {...params} tone="danger" icon="priority-high" />,
  info: (params) => <ToastCard {...params} tone="action" icon="info-outline" />,
};

/** Draws toasts. The root mounts one, and each open sheet another, since a modal covers the root. */
export function ToastHost({ isInSheet = false }: { isInSheet?: boolean }): ReactElement {
  const insets = useSafeAreaInsets();

  // A toast shown just before its sheet closes continues on the host underneath.
  useEffect(() => (isInSheet ? restoreActiveToast : clearActiveToast), [isInSheet]);

  return (
    <Toast
      config={toastConfig}
      topOffset={insets.top + spacing.sm}
      visibilityTime={durations.toast}
      onHide={clearActiveToast}
    />
  );
}

const styles = StyleSheet.create({
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    width: '92%',
    maxWidth: sizes.contentMaxWidth,
    padding: spacing.md,
    borderRadius: radii.banner,
    borderWidth: sizes.border,
    backgroundColor: colors.raised,
  },
  text: { flex: 1 },
});
