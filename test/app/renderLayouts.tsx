import { inMemoryContext, requireContext } from 'expo-router/internal/testing';
import path from 'node:path';
import type { ReactElement } from 'react';

import { renderApp } from '@test/support/render';

type Options = NonNullable<Parameters<typeof renderApp>[1]> & {
  /** The content of the Shops and Orders Board routes. */
  home?: ReactElement;
};

const appRoutes = requireContext(path.resolve(__dirname, '../../src/app'));
const layoutEntries = appRoutes
  .keys()
  .filter((file) => /_layout|^\.\/index|not-found/.test(file))
  .map((file) => [file.replace(/^\.\/|\.tsx$/g, ''), appRoutes(file)]);

const EMPTY_SCREENS = [
  '(auth)/welcome',
  '(auth)/sign-in',
  '(customer)/(tabs)/orders',
  '(customer)/cart',
  '(customer)/order/[id]',
  '(merchant)/(tabs)/sales',
  '(operator)/(tabs)/partners',
  'account/index',
];

/** Renders the real layouts, guards and redirects around empty screens. */
export function renderLayouts(initialPath: string, { home, ...options }: Options = {}) {
  const routes = inMemoryContext({
    ...Object.fromEntries(layoutEntries),
    ...Object.fromEntries(EMPTY_SCREENS.map((name) => [name, () => null])),
    '(customer)/(tabs)/shops': () => home,
    '(merchant)/(tabs)/board': () => home,
  });
  return renderApp(initialPath, { ...options, routes });
}
