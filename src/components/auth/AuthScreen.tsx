import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  Button,
  DetailHeader,
  Footer,
  RingedIllustration,
  Screen,
  Text,
  useIsScreenNarrow,
  useIsTextLarge,
} from '@/components/core';
import { type IllustrationName, spacing } from '@/constants';

const ILLUSTRATION_SIZE = 88;

interface AuthScreenProps {
  /** For the short forms, which have room for it. */
  illustration?: IllustrationName;
  title: string;
  subtitle: string;
  submitLabel: string;
  isSubmitting: boolean;
  onSubmit: () => Promise<void>;
  onBack?: () => void;
  children: ReactNode;
}

/** The layout of the forms that come before signing in. */
export function AuthScreen({
  illustration,
  title,
  subtitle,
  submitLabel,
  isSubmitting,
  onSubmit,
  onBack,
  children,
}: AuthScreenProps): ReactElement {
  const isScreenNarrow = useIsScreenNarrow();
  const isTextLarge = useIsTextLarge();
  return (
    <Screen
      glow
      header={<DetailHeader onBack={onBack} />}
      footer={
        <Footer>
          <Button label={submitLabel} loading={isSubmitting} onPress={onSubmit} />
        </Footer>
      }
    >
      {illustration && !isScreenNarrow && !isTextLarge && (
        <RingedIllustration name={illustration} tone="action" size={ILLUSTRATION_SIZE} />
      )}
      <View style={styles.titles}>
        <Text role="heading" variant="title">
          {title}
        </Text>
        <Text color="secondary">{subtitle}</Text>
      </View>
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  titles: { gap: spacing.xs, marginBottom: spacing.sm },
});
