import { memo, type ReactElement, type ReactNode, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import ActionSheet, { type ActionSheetRef } from 'react-native-actions-sheet';

import { colors, durations, opacities, radii, sizes, spacing } from '@/constants';

import { useIsTextLarge } from './breakpoints';
import { IconButton } from './IconButton';
import { SheetBody } from './SheetBody';
import { Text } from './Text';
import { ToastHost } from './ToastHost';

const CLOSE_ANIMATION = { duration: durations.fast };
const MAX_TITLE_LINE_COUNT = 4;

/** iOS cannot present a modal while another is being dismissed, so a sheet waits for this time. */
let earliestOpenTime = 0;

/** Await it between closing a sheet and presenting something native, such as card entry. */
export function waitForSheetToClose(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, durations.normal));
}

interface SheetProps {
  visible: boolean;
  /** The user asked to close: the sheet stays open until `visible` is false. */
  onClose: () => void;
  title: string;
  subtitle?: string;
  /** Mounted only while the sheet is open, so its state starts afresh each time. */
  children?: ReactNode;
  /** Buttons that stay under the scrolling content. */
  footer?: ReactNode;
}

const SheetContent = memo(
  function SheetContent({ onClose, title, subtitle, children, footer }: SheetProps): ReactElement {
    const { t } = useTranslation('core');
    // With large text the subtitle scrolls, or the header would leave no room for the content.
    const isTextLarge = useIsTextLarge();
    const subtitleText = subtitle ? (
      <Text variant="caption" color="muted">
        {subtitle}
      </Text>
    ) : null;
    return (
      <>
        <View style={styles.header}>
          <View style={styles.titles}>
            <Text role="heading" variant="heading" numberOfLines={MAX_TITLE_LINE_COUNT}>
              {title}
            </Text>
            {!isTextLarge && subtitleText}
          </View>
          <IconButton icon="close" label={t('close')} onPress={onClose} />
        </View>
        <SheetBody>
          {isTextLarge && subtitleText}
          {children}
        </SheetBody>
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </>
    );
  },
  // Keeps the last content on screen while the sheet slides out.
  (_previousProps, nextProps) => !nextProps.visible,
);

/** To show a sheet over an open one, render it among that sheet's children. */
export function Sheet(props: SheetProps): ReactElement {
  const { visible, onClose } = props;
  const sheetRef = useRef<ActionSheetRef>(null);
  // ActionSheet's swipe handler keeps the callbacks of its first render.
  const onCloseRef = useRef(onClose);
  // ActionSheet 10 computes its position only when its own height changes, so a rotation would
  // leave it off the screen. One point of margin, toggled when the window resizes, is that change.
  const [extraMargin, setExtraMargin] = useState(0);

  useEffect(() => {
    onCloseRef.current = onClose;
  }, [onClose]);

  useEffect(() => {
    if (!visible) return undefined;
    // ActionSheet avoids only a keyboard that it saw open, so an earlier one would cover it.
    Keyboard.dismiss();
    const showSheet = (): void => sheetRef.current?.show();
    const hideSheet = (): void => {
      if (!sheetRef.current?.isOpen()) return;
      earliestOpenTime = Date.now() + durations.normal;
      sheetRef.current.hide();
    };
    const delay = Math.min(earliestOpenTime - Date.now(), durations.normal);
    const timer = delay > 0 ? setTimeout(showSheet, delay) : undefined;
    if (timer === undefined) showSheet();
    return () => {
      clearTimeout(timer);
      hideSheet();
    };
  }, [visible]);

  function handleCloseRequest(): boolean {
    onCloseRef.current();
    return false;
  }

  return (
    <ActionSheet
      ref={sheetRef}
      gestureEnabled
      disableElevation
      onRequestClose={handleCloseRequest}
      closeAnimationConfig={CLOSE_ANIMATION}
      overlayColor={colors.backdrop}
      defaultOverlayOpacity={opacities.backdrop}
      backdropProps={{ accessible: false, focusable: false }}
      containerStyle={styles.sheet}
      indicatorStyle={{ ...styles.indicator, marginTop: spacing.sm + extraMargin }}
      ExtraOverlayComponent={
        <>
          <View style={styles.overlay} onLayout={() => setExtraMargin((margin) => 1 - margin)} />
          <ToastHost isInSheet />
        </>
      }
    >
      <SheetContent {...props} />
    </ActionSheet>
  );
}

const styles = StyleSheet.create({
  sheet: {
    maxWidth: sizes.contentMaxWidth,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.raised,
  },
  indicator: {
    width: sizes.iconTile,
    height: spacing.xs,
    backgroundColor: colors.borderStrong,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.md,
    paddingHorizontal: spacing.screen,
    paddingTop: spacing.xs,
    paddingBottom: spacing.md,
  },
  titles: { flex: 1, justifyContent: 'center', minHeight: sizes.touchTarget },
  overlay: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.screen,
    paddingTop: spacing.md,
    paddingBottom: spacing.lg,
  },
});
