import { type PropsWithChildren, type ReactElement, useEffect, useRef } from 'react';
import { Keyboard, type ScrollView, StyleSheet, TextInput, View } from 'react-native';
import { ScrollView as SheetScrollView } from 'react-native-actions-sheet';

import { sizes, spacing } from '@/constants';

/** The scrolling part of a sheet. Keeps the focused field in view when the keyboard opens. */
export function SheetBody({ children }: PropsWithChildren): ReactElement {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const viewportHeight = useRef(0);

  // ActionSheet shrinks to fit above the keyboard, and iOS then leaves the scroll offset as it was.
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      const field = TextInput.State.currentlyFocusedInput();
      if (!field || !contentRef.current) return;
      field.measureLayout(contentRef.current, (_left, top, _width, height) => {
        const offset = top + height + sizes.focusedFieldMargin - viewportHeight.current;
        if (offset > 0) scrollViewRef.current?.scrollTo({ y: offset });
      });
    });
    return () => subscription.remove();
  }, []);

  return (
    <SheetScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      style={styles.body}
      onLayout={(event) => {
        viewportHeight.current = event.nativeEvent.layout.height;
      }}
    >
      <View ref={contentRef} style={styles.content}>
        {children}
      </View>
    </SheetScrollView>
  );
}

const styles = StyleSheet.create({
  body: { flexGrow: 0, flexShrink: 1 },
  content: { gap: spacing.lg, paddingHorizontal: spacing.screen, paddingBottom: spacing.lg },
});
