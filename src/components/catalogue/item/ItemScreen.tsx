import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Catalogue } from '@/apis/catalogue';

import { CatalogueLoader } from '../CatalogueLoader';
import { listItems } from '../itemFilter';
import { MissingEntryScreen } from '../MissingEntryScreen';
import { ItemForm } from './ItemForm';

export function NewItemScreen(): ReactElement {
  const { t } = useTranslation('catalogue');
  const { categoryId } = useLocalSearchParams<{ categoryId?: string }>();
  return (
    <CatalogueLoader title={t('form.newTitle')}>
      {({ categories }) => (
        <ItemForm
          categories={categories}
          defaultCategoryId={(categories.find(({ id }) => id === categoryId) ?? categories[0])?.id}
        />
      )}
    </CatalogueLoader>
  );
}

function ExistingItemForm({ catalogue }: { catalogue: Catalogue }): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  // The form keeps the item that it opened with, so that a refetch loses nothing typed.
  const [item] = useState(() => listItems(catalogue).find((entry) => entry.id === id));
  return item ? <ItemForm item={item} categories={catalogue.categories} /> : <MissingEntryScreen />;
}

export function EditItemScreen(): ReactElement {
  const { t } = useTranslation('catalogue');
  return (
    <CatalogueLoader title={t('form.editTitle')}>
      {(catalogue) => <ExistingItemForm catalogue={catalogue} />}
    </CatalogueLoader>
  );
}
