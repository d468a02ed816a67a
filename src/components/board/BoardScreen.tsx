import { type ReactElement, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';

import { ErrorState, Screen } from '@/components/core';
import { spacing } from '@/constants';
import { useBoardOrders } from '@/hooks/useBoard';
import { useNotificationPermission } from '@/hooks/useNotificationPermission';
import { getErrorMessage } from '@/lib/errorMessages';

import { BoardHeader } from './BoardHeader';
import { BoardOrders } from './BoardOrders';
import { BoardSkeleton } from './BoardSkeleton';
import { ConnectionWarning } from './ConnectionState';
import { useBoardLayout } from './useBoardLayout';

function BoardContent(): ReactElement {
  const { data: orders, error, refetch } = useBoardOrders();
  if (orders) {
    return (
      <>
        <ConnectionWarning />
        <BoardOrders orders={orders} onRefresh={refetch} />
      </>
    );
  }
  if (error) {
    return (
      <View style={styles.error}>
        <ErrorState message={getErrorMessage(error)} onRetry={() => refetch()} />
      </View>
    );
  }
  return <BoardSkeleton />;
}

export function BoardScreen(): ReactElement {
  const { hasColumns } = useBoardLayout();
  const { requestPermission } = useNotificationPermission();

  useEffect(() => {
    void requestPermission();
  }, [requestPermission]);

  return (
    <Screen scroll={false} wide={hasColumns} header={<BoardHeader />}>
      <BoardContent />
    </Screen>
  );
}

const styles = StyleSheet.create({ error: { flex: 1, paddingHorizontal: spacing.screen } });
