import { act, render, renderHook } from '@testing-library/react-native';

import { useCurrentTime } from '@/hooks/useCurrentTime';
import { synchroniseServerClock } from '@/lib/serverClock';

const START_TIME = Date.parse('2027-01-12T09:00:00Z');

beforeEach(() => {
  jest.useFakeTimers({ now: START_TIME });
});

test("follows the server's clock", () => {
  const { result } = renderHook(() => useCurrentTime());
  synchroniseServerClock('Tue, 12 Jan 2027 09:05:00 GMT');

  act(() => jest.advanceTimersByTime(1000));

  expect(result.current).toBe(START_TIME + 301_000);
});

test('changes only once per interval', () => {
  synchroniseServerClock(new Date().toUTCString());
  const { result } = renderHook(() => useCurrentTime(60_000));

  act(() => jest.advanceTimersByTime(90_000));

  expect(result.current).toBe(START_TIME + 60_000);
});

test('a tick re-renders the caller and not its parent', () => {
  const Timer = jest.fn(function Timer() {
    useCurrentTime();
    return null;
  });
  const Parent = jest.fn(() => <Timer />);
  render(<Parent />);

  act(() => jest.advanceTimersByTime(1000));

  expect(Timer).toHaveBeenCalledTimes(2);
  expect(Parent).toHaveBeenCalledTimes(1);
});
