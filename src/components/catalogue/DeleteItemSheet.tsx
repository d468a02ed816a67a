import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Item } from '@/apis/catalogue';
import { deleteItem } from '@/apis/catalogueEdits';
import { ConfirmSheet } from '@/components/core';
import { useCatalogueMutation } from '@/hooks/useCatalogueEdits';
import { showToast } from '@/lib/toast';

interface DeleteItemSheetProps {
  /** null closes the sheet. */
  item: Item | null;
  onClose: () => void;
  onDeleted?: () => void;
}

export function DeleteItemSheet({ item, onClose, onDeleted }: DeleteItemSheetProps): ReactElement {
  const { t } = useTranslation('catalogue');
  const deletion = useCatalogueMutation({
    mutationFn: ({ id }: Item) => deleteItem(id),
    onSuccess(_result, { name }) {
      onClose();
      onDeleted?.();
      showToast({ type: 'success', title: t('deleteItem.done'), message: name });
    },
  });
  return (
    <ConfirmSheet
      visible={item !== null}
      onClose={onClose}
      title={t('deleteItem.title')}
      message={t('deleteItem.message', { name: item?.name })}
      confirmLabel={t('delete')}
      confirmVariant="danger"
      loading={deletion.isPending}
      onConfirm={() => item && deletion.mutate(item)}
    />
  );
}
