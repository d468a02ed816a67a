import { act } from '@testing-library/react-native';

/** Needs Jest's fake timers. */
export function advanceTime(durationMs: number) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}
