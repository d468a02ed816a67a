import { type ReactElement, useState } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { Category, Item } from '@/apis/catalogue';
import { isApiError } from '@/apis/errors';
import { setServerFieldErrors } from '@/apis/formErrors';
import {
  Button,
  DetailHeader,
  Footer,
  FormTextField,
  IconButton,
  RowGroup,
  Screen,
  Section,
  SwitchRow,
  UnsavedChangesGuard,
} from '@/components/core';
import { type PhotoChange, useSaveItem } from '@/hooks/useCatalogueEdits';
import { useFormatters } from '@/hooks/useFormatters';
import { getErrorMessage, getFieldErrorMessage } from '@/lib/errorMessages';
import { getRequiredRules } from '@/lib/fieldRules';
import { showToast } from '@/lib/toast';

import { DeleteItemSheet } from '../DeleteItemSheet';
import { AllergensField } from './AllergensField';
import { CategoryField } from './CategoryField';
import {
  buildFormValues,
  buildItemInput,
  ITEM_LIMITS,
  type ItemFormValues,
  validatePrice,
} from './itemFormValues';
import { ItemPhotoField } from './ItemPhotoField';
import { NetQuantityField } from './NetQuantityField';

interface ItemFormProps {
  /** Leave out to create an item. */
  item?: Item;
  categories: Category[];
  defaultCategoryId?: string;
}

export function ItemForm({
  item,
  categories,
  defaultCategoryId = '',
}: ItemFormProps): ReactElement {
  const { t } = useTranslation(['catalogue', 'errors']);
  const { locale } = useFormatters();
  const form = useForm({ defaultValues: buildFormValues(item, defaultCategoryId, locale) });
  const { control, formState, handleSubmit, setFocus } = form;
  const [photo, setPhoto] = useState<PhotoChange>();
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);
  const [isDeleted, setIsDeleted] = useState(false);
  const saveItem = useSaveItem(item);

  function showRefusal(error: Error): void {
    if (!isApiError(error, 'validation_error')) return;
    setServerFieldErrors(form, error, { priceCents: 'price' });
    const photoError = error.fields.find(({ field }) => field === 'file');
    showToast({
      type: 'error',
      title: photoError ? t('form.photoRefused') : getErrorMessage(error),
      message: photoError && getFieldErrorMessage(photoError.code),
    });
  }

  function submit(values: ItemFormValues): void {
    saveItem.mutate(
      { input: buildItemInput(values), photo },
      {
        onSuccess: ({ name }) =>
          showToast({ type: 'success', title: t('form.saved'), message: name }),
        onError: showRefusal,
      },
    );
  }

  function reportInvalidFields(): void {
    // The field in error may be far from the button, and not every field can take the focus.
    showToast({ type: 'error', title: t('errors:codes.validation_error') });
  }

  const deleteButton = item && (
    <IconButton
      icon="delete-outline"
      color="danger"
      label={t('actions.delete')}
      onPress={() => setIsConfirmingDeletion(true)}
    />
  );

  return (
    <Screen
      header={
        <DetailHeader
          title={t(item ? 'form.editTitle' : 'form.newTitle')}
          trailing={deleteButton}
        />
      }
      footer={
        <Footer>
          <Button
            label={t(item ? 'save' : 'form.create')}
            loading={saveItem.isPending}
            onPress={handleSubmit(submit, reportInvalidFields)}
          />
        </Footer>
      }
    >
      <ItemPhotoField
        control={control}
        categories={categories}
        savedPhotoUrl={item?.photoUrl ?? null}
        value={photo}
        onChange={setPhoto}
      />
      <FormTextField
        control={control}
        name="name"
        label={t('fields.name')}
        icon="sell"
        rules={getRequiredRules()}
        maxLength={ITEM_LIMITS.name.maxLength}
        returnKeyType="next"
        onSubmitEditing={() => setFocus('price')}
      />
      <FormTextField
        control={control}
        name="price"
        label={t('fields.price')}
        icon="euro"
        hint={t('form.priceHint')}
        rules={{ validate: validatePrice }}
        keyboardType="decimal-pad"
        selectTextOnFocus
      />
      <CategoryField control={control} categories={categories} />
      <FormTextField
        control={control}
        name="description"
        label={t('form.description')}
        maxLength={ITEM_LIMITS.description.maxLength}
        multiline
      />
      <NetQuantityField control={control} />
      <AllergensField control={control} />
      <Controller
        control={control}
        name="ageRestricted"
        render={({ field }) => (
          <RowGroup>
            <SwitchRow
              icon="18-up-rating"
              label={t('form.ageRestricted')}
              description={t('form.ageRestrictedHint')}
              value={field.value}
              onValueChange={field.onChange}
            />
          </RowGroup>
        )}
      />
      <Section title={t('form.tillTitle')} caption={t('form.tillHint')}>
        <FormTextField
          control={control}
          name="reference"
          label={t('fields.reference')}
          icon="tag"
          maxLength={ITEM_LIMITS.reference.maxLength}
          autoCapitalize="characters"
          autoCorrect={false}
          returnKeyType="next"
          onSubmitEditing={() => setFocus('barcode')}
        />
        <FormTextField
          control={control}
          name="barcode"
          label={t('fields.barcode')}
          icon="qr-code"
          maxLength={ITEM_LIMITS.barcode.maxLength}
          keyboardType="number-pad"
        />
      </Section>
      <DeleteItemSheet
        item={isConfirmingDeletion && item ? item : null}
        onClose={() => setIsConfirmingDeletion(false)}
        onDeleted={() => setIsDeleted(true)}
      />
      <UnsavedChangesGuard
        hasChanges={formState.isDirty || photo !== undefined}
        isSaved={saveItem.isSuccess || isDeleted}
      />
    </Screen>
  );
}
