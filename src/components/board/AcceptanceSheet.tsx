import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { isApiError } from '@/apis/errors';
import type { Order, OrderLine } from '@/apis/orders';
import {
  Button,
  Chip,
  ChipRow,
  FieldError,
  Section,
  Sheet,
  Stepper,
  Text,
} from '@/components/core';
import { spacing } from '@/constants';
import { useFormatters } from '@/hooks/useFormatters';
import { useOrderAction } from '@/hooks/useOrderActions';
import { getFieldErrorMessage } from '@/lib/errorMessages';

import type { OrderSheetProps } from './cardActions';

const PREPARATION_MINUTES = [5, 10, 15, 20, 30, 45, 60];

interface PreparationTimeProps {
  order: Order;
  value: number;
  onChange: (minutes: number) => void;
}

function PreparationTime({ order, value, onChange }: PreparationTimeProps): ReactElement {
  const { t } = useTranslation('board');
  const { formatTime } = useFormatters();
  const choices = [...new Set([...PREPARATION_MINUTES, order.shop.preparationMinutes])];
  const pickupTime = order.pickupAt && formatTime(order.pickupAt, order.shop.timeZone);

  return (
    <Section
      title={t('acceptance.preparationTime')}
      caption={pickupTime ? t('acceptance.pickupTime', { time: pickupTime }) : undefined}
    >
      <ChipRow wrap>
        {choices
          .sort((first, second) => first - second)
          .map((minutes) => (
            <Chip
              key={minutes}
              label={t('acceptance.minutes', { minutes })}
              selected={minutes === value}
              onPress={() => onChange(minutes)}
            />
          ))}
      </ChipRow>
    </Section>
  );
}

interface LineQuantityProps {
  line: OrderLine;
  value: number;
  onChange: (qty: number) => void;
}

function LineQuantity({ line, value, onChange }: LineQuantityProps): ReactElement {
  const { t } = useTranslation('board');
  return (
    <View style={styles.line}>
      <View style={styles.lineText}>
        <Text color={value === 0 ? 'muted' : 'primary'} style={value === 0 && styles.removed}>
          {line.nameSnapshot}
        </Text>
        <Text variant="caption" color={value < line.qty ? 'danger' : 'muted'}>
          {t('acceptance.orderedQty', { qty: line.qty })}
        </Text>
      </View>
      <Stepper name={line.nameSnapshot} value={value} max={line.qty} onChange={onChange} />
    </View>
  );
}

export function AcceptanceSheet({ order, visible, onClose }: OrderSheetProps): ReactElement {
  const { t } = useTranslation('board');
  const { formatMoney } = useFormatters();
  const acceptance = useOrderAction(order.id, 'accept', {
    handledErrorCodes: ['validation_error'],
  });
  const [preparationMinutes, setPreparationMinutes] = useState(order.shop.preparationMinutes);
  const [quantities, setQuantities] = useState<Record<string, number>>({});

  const getQuantity = (line: OrderLine): number => quantities[line.id] ?? line.qty;
  const totalCents = order.lines.reduce(
    (sum, line) => sum + line.unitPriceCents * getQuantity(line),
    0,
  );
  const isEmpty = order.lines.every((line) => getQuantity(line) === 0);
  const fieldError = isApiError(acceptance.error) ? acceptance.error.fields[0] : undefined;

  function acceptOrder(): void {
    const lines = order.lines.map((line) => ({ lineId: line.id, acceptedQty: getQuantity(line) }));
    acceptance.mutate({ lines, preparationMinutes });
  }

  const footer = (
    <>
      {isEmpty && <FieldError message={t('acceptance.nothingAccepted')} />}
      {fieldError && <FieldError message={getFieldErrorMessage(fieldError.code)} />}
      <Button
        label={t('acceptance.confirm')}
        trailingText={formatMoney(totalCents)}
        disabled={isEmpty}
        loading={acceptance.isPending}
        onPress={acceptOrder}
      />
    </>
  );

  return (
    <Sheet
      visible={visible}
      onClose={onClose}
      title={t('acceptance.title', { number: order.number })}
      subtitle={order.customer.firstName}
      footer={footer}
    >
      <PreparationTime order={order} value={preparationMinutes} onChange={setPreparationMinutes} />
      <Section title={t('acceptance.quantities')}>
        <Text variant="caption" color="secondary">
          {t(
            order.allowMissingItems ? 'acceptance.missingAllowed' : 'acceptance.missingNotAllowed',
          )}
        </Text>
        {order.allowMissingItems &&
          order.lines.map((line) => (
            <LineQuantity
              key={line.id}
              line={line}
              value={getQuantity(line)}
              onChange={(qty) => setQuantities({ ...quantities, [line.id]: qty })}
            />
          ))}
      </Section>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  lineText: { flex: 1 },
  removed: { textDecorationLine: 'line-through' },
});
