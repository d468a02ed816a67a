import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Category } from '@/apis/catalogue';
import {
  Button,
  Card,
  DetailHeader,
  EmptyState,
  Footer,
  IconButton,
  ImageTile,
  List,
  Row,
  RowGroup,
  Screen,
  Sheet,
} from '@/components/core';
import { radii, sizes, spacing } from '@/constants';
import { useShop } from '@/hooks/useShops';
import { useStaffShopId } from '@/hooks/useStaffShopId';
import { getItemIllustration } from '@/lib/itemIllustration';

import { CatalogueLoader } from '../CatalogueLoader';
import { CategoryNameSheet } from './CategoryNameSheet';
import { DeleteCategorySheet } from './DeleteCategorySheet';

interface OpenSheet {
  type: 'actions' | 'name' | 'deletion';
  categoryId?: string;
}

function CategoryList({ categories }: { categories: Category[] }): ReactElement {
  const { t } = useTranslation('catalogue');
  const trade = useShop(useStaffShopId()).data?.category ?? 'other';
  const [sheet, setSheet] = useState<OpenSheet | null>(null);
  const category = categories.find(({ id }) => id === sheet?.categoryId);

  function closeSheet(): void {
    setSheet(null);
  }

  function openItemOrder(): void {
    closeSheet();
    router.push(`/item-order/${category?.id}`);
  }

  function renderCategory({ item: { id, name, items } }: { item: Category }): ReactElement {
    const illustration = getItemIllustration(name, items[0]?.name ?? '', trade);
    return (
      <Card style={styles.card}>
        <Row
          leading={<ImageTile size={sizes.tileSmall} illustration={illustration} />}
          label={name}
          description={t('itemCount', { count: items.length })}
          onPress={() => setSheet({ type: 'actions', categoryId: id })}
        />
      </Card>
    );
  }

  const reorderButton = categories.length > 1 && (
    <IconButton
      icon="swap-vert"
      label={t('reorder.open')}
      onPress={() => router.push('/category-order')}
    />
  );

  return (
    <Screen
      scroll={false}
      header={<DetailHeader title={t('categories.title')} trailing={reorderButton} />}
      footer={
        <Footer>
          <Button
            icon="add"
            label={t('categories.new')}
            onPress={() => setSheet({ type: 'name' })}
          />
        </Footer>
      }
    >
      <List
        data={categories}
        extraData={trade}
        keyExtractor={({ id }) => id}
        renderItem={renderCategory}
        ListEmptyComponent={
          <EmptyState
            illustration="basket"
            title={t('categories.emptyTitle')}
            message={t('categories.emptyMessage')}
          />
        }
      />
      <Sheet
        visible={sheet?.type === 'actions' && Boolean(category)}
        onClose={closeSheet}
        title={category?.name ?? ''}
      >
        <RowGroup>
          <Row
            icon="edit"
            label={t('categories.rename')}
            onPress={() => setSheet({ ...sheet, type: 'name' })}
          />
          {category && category.items.length > 1 && (
            <Row icon="swap-vert" label={t('reorder.items')} onPress={openItemOrder} />
          )}
          <Row
            icon="delete"
            tone="danger"
            label={t('delete')}
            onPress={() => setSheet({ ...sheet, type: 'deletion' })}
          />
        </RowGroup>
      </Sheet>
      <CategoryNameSheet
        visible={sheet?.type === 'name'}
        onClose={closeSheet}
        category={category}
        categories={categories}
      />
      <DeleteCategorySheet
        category={sheet?.type === 'deletion' ? category : undefined}
        categories={categories}
        onClose={closeSheet}
      />
    </Screen>
  );
}

export function CategoriesScreen(): ReactElement {
  const { t } = useTranslation('catalogue');
  return (
    <CatalogueLoader title={t('categories.title')}>
      {({ categories }) => <CategoryList categories={categories} />}
    </CatalogueLoader>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 0, paddingHorizontal: spacing.md, borderRadius: radii.banner },
});
