import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Category } from '@/apis/catalogue';
import { type CategoryDeletion, deleteCategory } from '@/apis/catalogueEdits';
import { Button, Chip, ChipRow, OptionCard, Sheet, Text } from '@/components/core';
import { useCatalogueMutation } from '@/hooks/useCatalogueEdits';
import { showToast } from '@/lib/toast';

interface DeletionFormProps {
  category: Category;
  categories: Category[];
  onClose: () => void;
}

function DeletionForm({ category, categories, onClose }: DeletionFormProps): ReactElement {
  const { t } = useTranslation('catalogue');
  const count = category.items.length;
  const otherCategories = categories.filter(({ id }) => id !== category.id);
  const firstOtherId = otherCategories[0]?.id;
  const [choice, setChoice] = useState<CategoryDeletion>(
    count > 0 && firstOtherId ? { moveItemsTo: firstOtherId } : {},
  );
  const deletion = useCatalogueMutation({
    mutationFn: () => deleteCategory(category.id, choice),
    onSuccess() {
      onClose();
      showToast({ type: 'success', title: t('deleteCategory.done'), message: category.name });
    },
  });

  return (
    <>
      <Text color="secondary">
        {count > 0 ? t('deleteCategory.question', { count }) : t('deleteCategory.empty')}
      </Text>
      {count > 0 && firstOtherId ? (
        <OptionCard
          icon="drive-file-move"
          title={t('deleteCategory.move', { count })}
          selected={Boolean(choice.moveItemsTo)}
          onPress={() => setChoice({ moveItemsTo: choice.moveItemsTo ?? firstOtherId })}
        />
      ) : null}
      {choice.moveItemsTo ? (
        <ChipRow>
          {otherCategories.map(({ id, name }) => (
            <Chip
              key={id}
              label={name}
              selected={id === choice.moveItemsTo}
              onPress={() => setChoice({ moveItemsTo: id })}
            />
          ))}
        </ChipRow>
      ) : null}
      {count > 0 && (
        <OptionCard
          icon="delete"
          title={t('deleteCategory.deleteItems', { count })}
          description={t('deleteCategory.pastOrders')}
          selected={Boolean(choice.deleteItems)}
          onPress={() => setChoice({ deleteItems: true })}
        />
      )}
      <Button
        variant="danger"
        label={t('categories.delete')}
        disabled={count > 0 && !choice.moveItemsTo && !choice.deleteItems}
        loading={deletion.isPending}
        onPress={() => deletion.mutate()}
      />
    </>
  );
}

interface DeleteCategorySheetProps extends Omit<DeletionFormProps, 'category'> {
  /** undefined closes the sheet. */
  category: Category | undefined;
}

export function DeleteCategorySheet({
  category,
  ...formProps
}: DeleteCategorySheetProps): ReactElement {
  const { t } = useTranslation('catalogue');
  return (
    <Sheet
      visible={Boolean(category)}
      onClose={formProps.onClose}
      title={t('deleteCategory.title')}
      subtitle={category?.name}
    >
      {category && <DeletionForm category={category} {...formProps} />}
    </Sheet>
  );
}
