import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import { useFonts } from 'expo-font';
import { DarkTheme, SplashScreen, type Theme, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { type PropsWithChildren, type ReactElement, useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { useAdapters } from '@/adapters/context';
import { ToastHost } from '@/components/core';
import { colors, fontAssets } from '@/constants';
import { useAppStartup } from '@/hooks/useAppStartup';

import { AccountQueryProvider } from './AccountQueryProvider';

const NAVIGATION_THEME: Theme = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, background: colors.background, card: colors.background },
};

/** Renders nothing, behind the splash screen, until the fonts and the session are loaded. */
export function AppProviders({ children }: PropsWithChildren): ReactElement | null {
  const { cardEntry } = useAdapters();
  const [areFontsLoaded, fontError] = useFonts({ ...fontAssets, ...MaterialIcons.font });
  const isReady = useAppStartup() && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    if (isReady) {
      SplashScreen.hide();
    }
  }, [isReady]);

  if (!isReady) {
    return null;
  }
  return (
    <GestureHandlerRootView style={styles.root}>
      <KeyboardProvider>
        <ThemeProvider value={NAVIGATION_THEME}>
          <StatusBar style="light" />
          <AccountQueryProvider>{children}</AccountQueryProvider>
          {cardEntry && <cardEntry.Host />}
          <ToastHost />
        </ThemeProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: colors.background },
});
