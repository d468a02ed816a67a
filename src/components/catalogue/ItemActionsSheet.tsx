import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Item } from '@/apis/catalogue';
import { Row, RowGroup, Sheet } from '@/components/core';
import { useSetAvailability } from '@/hooks/useCatalogueEdits';
import { useFormatters } from '@/hooks/useFormatters';

import { DeleteItemSheet } from './DeleteItemSheet';

interface ItemActionsSheetProps {
  /** null closes the sheet. */
  item: Item | null;
  onClose: () => void;
}

export function ItemActionsSheet({ item, onClose }: ItemActionsSheetProps): ReactElement {
  const { t } = useTranslation('catalogue');
  const { formatMoney } = useFormatters();
  const setAvailability = useSetAvailability();
  const [itemToDelete, setItemToDelete] = useState<Item | null>(null);

  function renderActions(target: Item): ReactElement {
    const availability = target.soldOutUntil ? 'unavailable' : 'soldOutToday';
    return (
      <RowGroup>
        <Row
          icon={target.soldOutUntil ? 'block' : 'today'}
          tone="gold"
          label={t(`actions.${availability}`)}
          description={t(`actions.${availability}Hint`)}
          disabled={setAvailability.isPending}
          onPress={() =>
            setAvailability.mutate({ item: target, availability }, { onSuccess: onClose })
          }
        />
        <Row
          icon="edit"
          label={t('actions.edit')}
          onPress={() => {
            onClose();
            router.push(`/item/${target.id}`);
          }}
        />
        <Row
          icon="delete"
          tone="danger"
          label={t('actions.delete')}
          onPress={() => {
            onClose();
            setItemToDelete(target);
          }}
        />
      </RowGroup>
    );
  }

  return (
    <>
      <Sheet
        visible={item !== null}
        onClose={onClose}
        title={item?.name ?? ''}
        subtitle={item ? formatMoney(item.priceCents) : undefined}
      >
        {item && renderActions(item)}
      </Sheet>
      <DeleteItemSheet item={itemToDelete} onClose={() => setItemToDelete(null)} />
    </>
  );
}
