import { router } from 'expo-router';
import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Partner } from '@/apis/partners';
import {
  EmptyState,
  ErrorState,
  Header,
  IconButton,
  List,
  OfflineBanner,
  Screen,
  SearchField,
  SegmentedControl,
  SkeletonCards,
  useIsScreenNarrow,
  useIsTextLarge,
} from '@/components/core';
import { spacing } from '@/constants';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { useIsOffline } from '@/hooks/useIsOnline';
import { usePartners } from '@/hooks/usePartners';
import { getErrorMessage } from '@/lib/errorMessages';

import { PartnerCard } from './PartnerCard';

const MAX_QUERY_LENGTH = 100;
const PARTNER_CARD_HEIGHT = 104;

function openPartner(shopId: string): void {
  router.push(`/partner/${shopId}`);
}

function openNewShopForm(): void {
  router.push('/partner/new');
}

function renderPartner({ item }: { item: Partner }): ReactElement {
  return <PartnerCard partner={item} onPress={openPartner} />;
}

export function PartnersScreen(): ReactElement {
  const { t } = useTranslation('admin');
  const [searchText, setSearchText] = useState('');
  const [status, setStatus] = useState<Partner['status'] | 'all'>('all');
  const query = useDebouncedValue(searchText.trim());
  const partnersQuery = usePartners({ query, status: status === 'all' ? undefined : status });
  const { data, error, refetch, fetchNextPage, hasNextPage, isFetching } = partnersQuery;
  const isOffline = useIsOffline(error);
  const isScreenNarrow = useIsScreenNarrow();
  const isTextLarge = useIsTextLarge();
  const partners = useMemo(() => data?.pages.flatMap(({ items }) => items) ?? [], [data]);
  const counts = data?.pages[0];
  const shopCount = counts && counts.activeCount + counts.suspendedCount;

  const hasNoPartners = shopCount === 0 && !searchText && !partnersQuery.isPlaceholderData;

  function clearFilters(): void {
    setSearchText('');
    setStatus('all');
  }

  function renderEmptyList(): ReactElement {
    if (!data && error) return <ErrorState message={getErrorMessage(error)} onRetry={refetch} />;
    if (!data || partnersQuery.isPlaceholderData) return <SkeletonCards />;
    return query || shopCount ? (
      <EmptyState
        illustration="magnifying-glass-tilted-left"
        title={t('noMatch.title')}
        message={t('noMatch.message')}
        action={{ label: t('noMatch.action'), onPress: clearFilters }}
      />
    ) : (
      <EmptyState
        illustration="handshake"
        title={t('empty.title')}
        message={t('empty.message')}
        action={{ label: t('empty.action'), onPress: openNewShopForm }}
      />
    );
  }

  return (
    <Screen
      glow
      scroll={false}
      header={
        <Header
          title={t('title')}
          subtitle={t('subtitle')}
          trailing={
            <IconButton
              icon="add"
              variant="primary"
              color="onAction"
              label={t('add')}
              onPress={openNewShopForm}
            />
          }
        />
      }
    >
      <View style={styles.filters}>
        {!hasNoPartners && (
          <>
            <SearchField
              label={t('search')}
              value={searchText}
              onChangeText={setSearchText}
              maxLength={MAX_QUERY_LENGTH}
            />
            <SegmentedControl
              value={status}
              onChange={setStatus}
              options={[
                {
                  value: 'all',
                  label: t('filters.all'),
                  count: isScreenNarrow || isTextLarge ? undefined : shopCount,
                },
                { value: 'active', label: t('filters.active'), count: counts?.activeCount },
                {
                  value: 'suspended',
                  label: t('filters.suspended'),
                  count: counts?.suspendedCount,
                },
              ]}
            />
          </>
        )}
        {data && isOffline && (
          <OfflineBanner updatedAt={partnersQuery.dataUpdatedAt} onRetry={refetch} />
        )}
      </View>
      <List
        // LegendList sizes its row pool once, and warns when the data outgrows it.
        key={`${status}/${shopCount}`}
        data={partners}
        keyExtractor={({ id }) => id}
        renderItem={renderPartner}
        estimatedItemSize={PARTNER_CARD_HEIGHT}
        ListEmptyComponent={renderEmptyList()}
        onRefresh={refetch}
        onEndReached={() => hasNextPage && !isFetching && void fetchNextPage()}
        ListFooterComponent={partnersQuery.isFetchingNextPage ? <SkeletonCards count={1} /> : null}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  filters: { gap: spacing.md, paddingHorizontal: spacing.screen, paddingBottom: spacing.md },
});
