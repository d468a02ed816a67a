import { useIsFocused } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton, SearchField } from '@/components/core';
import { spacing } from '@/constants';

interface ShopSearchHeaderProps {
  query: string;
  onQueryChange: (query: string) => void;
  onClose: () => void;
}

export function ShopSearchHeader({
  query,
  onQueryChange,
  onClose,
}: ShopSearchHeaderProps): ReactElement {
  const { t } = useTranslation('shops');
  const isFocused = useIsFocused();

  // Android's back key and the iOS swipe close the search, as the header's button does.
  // Under the cart the shop must stay removable, since a placed order dismisses both.
  usePreventRemove(isFocused, onClose);

  return (
    <View style={styles.header}>
      <IconButton icon="chevron-left" label={t('closeSearch')} onPress={onClose} />
      <SearchField
        autoFocus
        label={t('searchItems')}
        value={query}
        onChangeText={onQueryChange}
        style={styles.field}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.screen,
    paddingVertical: spacing.sm,
  },
  field: { flex: 1 },
});
