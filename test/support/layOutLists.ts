import { act, screen } from '@testing-library/react-native';
import { ScrollView } from 'react-native';

const LIST_LAYOUT = { x: 0, y: 0, width: 390, height: 700 };
const ROW_LAYOUT = { ...LIST_LAYOUT, height: 90 };
/** LegendList mounts the rows just outside the screen 100 ms after the visible ones. */
const BUFFER_DELAY_MS = 150;

/**
 * Jest has no layout engine. A `List` mounts no row until it knows its own size, and ignores
 * presses until it knows the sizes of its rows. Call this once the list has its data.
 */
export async function layOutLists() {
  const lists = screen
    .UNSAFE_getAllByType(ScrollView)
    .filter(({ props }) => props.onLayout && !props.horizontal);
  for (const list of lists) {
    await act(async () => list.props.onLayout({ nativeEvent: { layout: LIST_LAYOUT } }));
    const rows = list.findAll(({ type, props }) => String(type) === 'View' && props.onLayout);
    await act(async () =>
      rows.forEach((row) => row.props.onLayout({ nativeEvent: { layout: ROW_LAYOUT } })),
    );
  }
  await act(() => new Promise((resolve) => setTimeout(resolve, BUFFER_DELAY_MS)));
}
