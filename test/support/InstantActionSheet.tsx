import type { ComponentProps } from 'react';

const { default: ActionSheet } = jest.requireActual<typeof import('react-native-actions-sheet')>(
  'react-native-actions-sheet',
);

/**
 * The real sheet with no animation. An animated one unmounts on a timer, which moves its toast to
 * another host at an arbitrary point of the test.
 */
export function InstantActionSheet(props: ComponentProps<typeof ActionSheet>) {
  return <ActionSheet {...props} animated={false} />;
}
