import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton, SegmentedControl, useIsScreenNarrow, useIsTextLarge } from '@/components/core';

export type ShopView = 'list' | 'map';

interface ShopViewSwitchProps {
  value: ShopView;
  onChange: (view: ShopView) => void;
}

/** Becomes a single button where two labels would not fit beside the title. */
export function ShopViewSwitch({ value, onChange }: ShopViewSwitchProps): ReactElement {
  const { t } = useTranslation('shops');
  const isScreenNarrow = useIsScreenNarrow();
  const isTextLarge = useIsTextLarge();

  if (isScreenNarrow || isTextLarge) {
    const otherView = value === 'list' ? 'map' : 'list';
    return <IconButton icon={otherView} label={t(otherView)} onPress={() => onChange(otherView)} />;
  }
  return (
    <SegmentedControl
      options={[
        { value: 'list', label: t('list') },
        { value: 'map', label: t('map') },
      ]}
      value={value}
      onChange={onChange}
    />
  );
}
