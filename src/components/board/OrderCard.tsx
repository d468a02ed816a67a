import { type ComponentType, memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/core';
import { radii, spacing } from '@/constants';
import type { BoardStatus } from './boardRules';

import type { OrderCardProps } from './cardActions';
import { NewOrderContent } from './NewOrderContent';
import { OutsideContent } from './OutsideContent';
import { PreparationContent } from './PreparationContent';
import { ReadyContent } from './ReadyContent';
import { useBoardLayout } from './useBoardLayout';

const CONTENTS: Record<BoardStatus, ComponentType<OrderCardProps>> = {
  submitted: NewOrderContent,
  accepted: PreparationContent,
  ready: ReadyContent,
  arrived: OutsideContent,
};

export const OrderCard = memo(function OrderCard({
  status,
  order,
  actions,
}: OrderCardProps & { status: BoardStatus }): ReactElement {
  const { t } = useTranslation('board');
  const { isNarrow } = useBoardLayout();
  const Content = CONTENTS[status];

  return (
    <Card
      role="group"
      aria-label={t('card.label', { number: order.number, name: order.customer.firstName })}
      tone={status === 'arrived' ? 'gold' : 'neutral'}
      style={isNarrow && styles.narrowCard}
    >
      <Content order={order} actions={actions} />
    </Card>
  );
});

const styles = StyleSheet.create({
  narrowCard: { padding: spacing.md, borderRadius: radii.banner },
});
