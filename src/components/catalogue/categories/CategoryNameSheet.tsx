import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { Category } from '@/apis/catalogue';
import { type CategorySummary, createCategory, renameCategory } from '@/apis/catalogueEdits';
import { constraints } from '@/apis/constraints';
import { Button, FormTextField, Sheet } from '@/components/core';
import { useCatalogueMutation } from '@/hooks/useCatalogueEdits';
import { useFormSubmit } from '@/hooks/useFormSubmit';
import { useStaffShopId } from '@/hooks/useStaffShopId';
import { getRequiredRules } from '@/lib/fieldRules';

interface CategoryNameFormProps {
  onClose: () => void;
  categories: Category[];
  /** The category to rename. Leave out to create one. */
  category?: Category;
  onSaved?: (category: CategorySummary) => void;
}

function CategoryNameForm({
  onClose,
  categories,
  category,
  onSaved,
}: CategoryNameFormProps): ReactElement {
  const { t } = useTranslation('catalogue');
  const shopId = useStaffShopId();
  const form = useForm({ defaultValues: { name: category?.name ?? '' } });
  const save = useCatalogueMutation({
    mutationFn: (name: string) =>
      category ? renameCategory(category.id, name) : createCategory(shopId, name),
  });

  function validateUniqueName(name: string): string | true {
    const isTaken = categories.some(
      (other) =>
        other.id !== category?.id && other.name.toLowerCase() === name.trim().toLowerCase(),
    );
    return !isTaken || t('categories.nameTaken');
  }

  const { isSubmitting, submitForm } = useFormSubmit(form, async ({ name }) => {
    const savedCategory = await save.mutateAsync(name.trim());
    onSaved?.(savedCategory);
    onClose();
  });

  return (
    <>
      <FormTextField
        control={form.control}
        name="name"
        label={t('categories.name')}
        icon="category"
        rules={{ validate: { required: getRequiredRules().validate, unique: validateUniqueName } }}
        maxLength={constraints.CreateCategoryRequest.name.maxLength}
        autoFocus
        returnKeyType="done"
        onSubmitEditing={submitForm}
      />
      <Button
        label={t(category ? 'save' : 'categories.create')}
        loading={isSubmitting}
        onPress={submitForm}
      />
    </>
  );
}

export function CategoryNameSheet({
  visible,
  ...formProps
}: CategoryNameFormProps & { visible: boolean }): ReactElement {
  const { t } = useTranslation('catalogue');
  return (
    <Sheet
      visible={visible}
      onClose={formProps.onClose}
      title={t(formProps.category ? 'categories.rename' : 'categories.new')}
    >
      <CategoryNameForm {...formProps} />
    </Sheet>
  );
}
