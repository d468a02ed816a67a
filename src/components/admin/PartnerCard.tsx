import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Partner } from '@/apis/partners';
import { Badge, Card, ImageTile, Text, useIsScreenNarrow, useIsTextLarge } from '@/components/core';
import { sizes, spacing } from '@/constants';
import { useLabels } from '@/hooks/useLabels';
import { getTradeIllustration } from '@/lib/trades';

import { useMissingSetup } from './useMissingSetup';

interface PartnerCardProps {
  partner: Partner;
  onPress: (shopId: string) => void;
}

export function PartnerStatusBadge({ status }: Pick<Partner, 'status'>): ReactElement {
  const { t } = useTranslation('admin');
  return (
    <Badge dot label={t(`statuses.${status}`)} tone={status === 'active' ? 'success' : 'danger'} />
  );
}

export const PartnerCard = memo(function PartnerCard({
  partner,
  onPress,
}: PartnerCardProps): ReactElement {
  const { t } = useTranslation('admin');
  const { getTradeLabel } = useLabels();
  const isScreenNarrow = useIsScreenNarrow();
  const isTextLarge = useIsTextLarge();
  const missingSetup = useMissingSetup(partner);
  const summary = [partner.name, t(`statuses.${partner.status}`), partner.address, missingSetup];

  return (
    <Card
      aria-label={summary.filter(Boolean).join(', ')}
      onPress={() => onPress(partner.id)}
      style={styles.card}
    >
      {!isTextLarge && (
        <ImageTile
          illustration={getTradeIllustration(partner.category)}
          photoUrl={partner.coverPhotoUrl}
          size={isScreenNarrow ? sizes.tileSmall : sizes.tileLarge}
        />
      )}
      <View style={styles.details}>
        <Text variant="bodyStrong" numberOfLines={2}>
          {partner.name}
        </Text>
        <Text variant="caption" color="muted" numberOfLines={2}>
          {partner.address}
        </Text>
        <View style={styles.status}>
          <PartnerStatusBadge status={partner.status} />
          <Text variant="caption" color="muted">
            {getTradeLabel(partner.category)}
          </Text>
        </View>
        {missingSetup && (
          <Text variant="small" color="gold">
            {missingSetup}
          </Text>
        )}
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', padding: spacing.md + spacing.xxs },
  details: { flex: 1, gap: spacing.xxs },
  status: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    marginVertical: spacing.xxs,
  },
});
