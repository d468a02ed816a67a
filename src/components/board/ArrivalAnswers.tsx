import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Order } from '@/apis/orders';
import { Button, Text } from '@/components/core';
import { spacing } from '@/constants';
import { useFormatters } from '@/hooks/useFormatters';
import { useOrderAction } from '@/hooks/useOrderActions';

import { CardRow } from './CardParts';

const WAIT_MINUTES = [0, 2, 5] as const;

function AnswerStatus({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation('board');
  const { formatTime } = useFormatters();
  if (order.arrivalRespondedAt) {
    const time = formatTime(order.arrivalRespondedAt, order.shop.timeZone);
    return (
      <Text variant="smallStrong" color="success">
        {t('outside.answerSent', { time })}
      </Text>
    );
  }
  return (
    <Text variant="smallStrong" color={order.arrivalRemindedAt ? 'danger' : 'muted'}>
      {t(order.arrivalRemindedAt ? 'outside.answerOverdue' : 'outside.answerPrompt')}
    </Text>
  );
}

export function ArrivalAnswers({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation('board');
  const response = useOrderAction(order.id, 'arrival-response');

  return (
    <View style={styles.container}>
      <View aria-live="polite">
        <AnswerStatus order={order} />
      </View>
      <CardRow>
        {WAIT_MINUTES.map((minutes) => (
          <Button
            key={minutes}
            label={minutes === 0 ? t('outside.comingNow') : t('outside.waitMinutes', { minutes })}
            variant={minutes === order.waitMinutes ? 'gold' : 'secondary'}
            size="small"
            loading={response.isPending && response.variables.waitMinutes === minutes}
            onPress={() => response.mutate({ waitMinutes: minutes })}
            style={styles.answer}
          />
        ))}
      </CardRow>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm },
  answer: { flexGrow: 1, paddingHorizontal: spacing.sm },
});
