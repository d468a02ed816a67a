import { useWindowDimensions } from 'react-native';

const MIN_COLUMNS_WIDTH = 740;
/** Excludes a phone on its side, which is wide enough but shows less than one card. */
const MIN_COLUMNS_HEIGHT = 500;
const MIN_ROOMY_COLUMNS_WIDTH = 1280;
const MIN_ROOMY_TABS_WIDTH = 375;
const MIN_LARGE_PLATE_COLUMNS_WIDTH = 1120;

interface BoardLayout {
  hasColumns: boolean;
  /** A card has no room for decoration. */
  isNarrow: boolean;
  plateSize: 'medium' | 'large';
}

export function useBoardLayout(): BoardLayout {
  const { width, height, fontScale } = useWindowDimensions();
  const hasColumns =
    width >= MIN_COLUMNS_WIDTH * Math.max(fontScale, 1) && height >= MIN_COLUMNS_HEIGHT;
  const isNarrow = width < (hasColumns ? MIN_ROOMY_COLUMNS_WIDTH : MIN_ROOMY_TABS_WIDTH);
  const fitsLargePlate = !isNarrow || width >= MIN_LARGE_PLATE_COLUMNS_WIDTH;
  return { hasColumns, isNarrow, plateSize: fitsLargePlate ? 'large' : 'medium' };
}
