import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Shop } from '@/apis/shops';
import { Chip, ChipRow, type IconName, Row, Sheet, Text } from '@/components/core';
import { useUpdateShop } from '@/hooks/useShopUpdates';

const PREPARATION_MINUTES = [5, 10, 15, 20, 30, 45, 60, 90];
const ORDER_CAPS = [null, 2, 3, 5, 8, 10, 15, 20, 30];

interface ChoiceRowProps {
  shop: Shop;
  field: 'preparationMinutes' | 'maxOpenOrders';
  icon: IconName;
  title: string;
  help: string;
  options: (number | null)[];
  formatOption: (option: number | null) => string;
  /** A shorter form of `formatOption`, for the chips. */
  formatChip?: (option: number | null) => string;
}

/** A setting with a few usual values. A tap on one saves it. */
function ChoiceRow({
  shop,
  field,
  icon,
  title,
  help,
  options,
  formatOption,
  formatChip = formatOption,
}: ChoiceRowProps): ReactElement {
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const { mutate, isPending } = useUpdateShop(shop.id);
  const closeSheet = (): void => setIsSheetVisible(false);

  return (
    <>
      <Row
        icon={icon}
        label={title}
        description={formatOption(shop[field])}
        onPress={() => setIsSheetVisible(true)}
      />
      <Sheet visible={isSheetVisible} onClose={closeSheet} title={title}>
        <Text color="secondary">{help}</Text>
        <ChipRow wrap>
          {options.map((option) => (
            <Chip
              key={String(option)}
              label={formatChip(option)}
              selected={option === shop[field]}
              disabled={isPending}
              onPress={() => mutate({ [field]: option }, { onSuccess: closeSheet })}
            />
          ))}
        </ChipRow>
      </Sheet>
    </>
  );
}

export function PreparationTimeRow({ shop }: { shop: Shop }): ReactElement {
  const { t } = useTranslation('settings');
  return (
    <ChoiceRow
      shop={shop}
      field="preparationMinutes"
      icon="timer"
      title={t('preparation.title')}
      help={t('preparation.help')}
      options={PREPARATION_MINUTES}
      formatOption={(count) => (count ? t('minutes', { count }) : t('notSet'))}
    />
  );
}

export function OrderCapRow({ shop }: { shop: Shop }): ReactElement {
  const { t } = useTranslation('settings');
  return (
    <ChoiceRow
      shop={shop}
      field="maxOpenOrders"
      icon="layers"
      title={t('orderCap.title')}
      help={t('orderCap.help')}
      options={ORDER_CAPS}
      formatOption={(count) => (count ? t('orderCap.value', { count }) : t('orderCap.none'))}
      formatChip={(count) => (count ? String(count) : t('orderCap.none'))}
    />
  );
}
