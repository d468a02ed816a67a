import { type PropsWithChildren, type ReactElement, useEffect, useRef, useState } from 'react';
import { Keyboard, type ScrollView, StyleSheet, TextInput, View } from 'react-native';
import { ScrollView as SheetScrollView } from 'react-native-actions-sheet';

import { colors, sizes, spacing } from '@/constants';

/** The scrolling part of a sheet. Keeps the focused field in view when the keyboard opens. */
export function SheetBody({ children }: PropsWithChildren): ReactElement {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const [viewportHeight, setViewportHeight] = useState(0);
  const [contentHeight, setContentHeight] = useState(0);
  const isOverflowing = contentHeight > viewportHeight + sizes.border;

  // ActionSheet shrinks to fit above the keyboard, and iOS then leaves the scroll offset as it was.
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      const field = TextInput.State.currentlyFocusedInput();
      if (!field || !contentRef.current) return;
      field.measureLayout(contentRef.current, (_left, top, _width, height) => {
        const offset = top + height + sizes.focusedFieldMargin - viewportHeight;
        if (offset > 0) scrollViewRef.current?.scrollTo({ y: offset });
      });
    });
    return () => subscription.remove();
  }, [viewportHeight]);

  return (
    <SheetScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      style={[styles.body, isOverflowing && styles.overflowing]}
      onLayout={(event) => setViewportHeight(event.nativeEvent.layout.height)}
      onContentSizeChange={(_width, height) => setContentHeight(height)}
    >
      <View ref={contentRef} style={styles.content}>
        {children}
      </View>
    </SheetScrollView>
  );
}

const styles = StyleSheet.create({
  body: { flexGrow: 0, flexShrink: 1, borderBottomWidth: sizes.border, borderColor: colors.raised },
  overflowing: { borderColor: colors.borderStrong },
  content: { gap: spacing.lg, paddingHorizontal: spacing.screen, paddingBottom: spacing.md },
});
