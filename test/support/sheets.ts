import { screen, waitFor } from '@testing-library/react-native';

/** A sheet that closes hands its toast back, so a test must not end before that. */
export async function waitForSheetToClose(title: string) {
  await waitFor(() => expect(screen.queryByText(title)).not.toBeOnTheScreen());
}
