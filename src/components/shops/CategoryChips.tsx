import { type ReactElement, useEffect, useRef, useState } from 'react';
import type { ScrollView } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { Chip, ChipRow } from '@/components/core';
import { sizes, spacing } from '@/constants';

import type { HeadingRow } from './catalogueRows';

/** Leaves the end of the previous chip in view, to show that the row scrolls. */
const SELECTED_CHIP_INSET = spacing.screen + sizes.touchTarget;

interface CategoryChipsProps {
  headings: HeadingRow[];
  selectedId: string | undefined;
  onSelect: (heading: HeadingRow) => void;
}

/** Keeps the selected chip in view. */
export function CategoryChips({
  headings,
  selectedId,
  onSelect,
}: CategoryChipsProps): ReactElement {
  const rowRef = useRef<ScrollView>(null);
  const isMotionReduced = useReducedMotion();
  const [offsetsById, setOffsetsById] = useState<Record<string, number>>({});
  const selectedOffset = selectedId === undefined ? undefined : offsetsById[selectedId];

  useEffect(() => {
    if (selectedOffset === undefined) return;
    rowRef.current?.scrollTo({
      x: Math.max(selectedOffset - SELECTED_CHIP_INSET, 0),
      animated: !isMotionReduced,
    });
  }, [selectedOffset, isMotionReduced]);

  return (
    <ChipRow ref={rowRef}>
      {headings.map((heading) => (
        <Chip
          key={heading.id}
          label={heading.name}
          selected={heading.id === selectedId}
          onPress={() => onSelect(heading)}
          onLayout={({ nativeEvent: { layout } }) =>
            setOffsetsById((offsets) => ({ ...offsets, [heading.id]: layout.x }))
          }
        />
      ))}
    </ChipRow>
  );
}
