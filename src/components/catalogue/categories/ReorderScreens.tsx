import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { reorderCategories, reorderItems } from '@/apis/catalogueEdits';
import { useStaffShopId } from '@/hooks/useStaffShopId';

import { CatalogueLoader } from '../CatalogueLoader';
import { MissingEntryScreen } from '../MissingEntryScreen';
import { ReorderEditor } from './ReorderEditor';

export function CategoryOrderScreen(): ReactElement {
  const { t } = useTranslation('catalogue');
  const shopId = useStaffShopId();
  return (
    <CatalogueLoader title={t('reorder.categories')}>
      {({ categories }) => (
        <ReorderEditor
          title={t('reorder.categories')}
          entries={categories}
          saveOrder={(ids) => reorderCategories(shopId, ids)}
        />
      )}
    </CatalogueLoader>
  );
}

export function ItemOrderScreen(): ReactElement {
  const { t } = useTranslation('catalogue');
  const { categoryId } = useLocalSearchParams<{ categoryId: string }>();
  return (
    <CatalogueLoader title={t('reorder.items')}>
      {({ categories }) => {
        const category = categories.find(({ id }) => id === categoryId);
        if (!category) return <MissingEntryScreen />;
        return (
          <ReorderEditor
            title={t('reorder.items')}
            subtitle={category.name}
            entries={category.items}
            saveOrder={(ids) => reorderItems(category.id, ids)}
          />
        );
      }}
    </CatalogueLoader>
  );
}
