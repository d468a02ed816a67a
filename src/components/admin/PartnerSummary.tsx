import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAdapters } from '@/adapters/context';
import type { Partner } from '@/apis/partners';
import {
  Card,
  Divider,
  ImageTile,
  Row,
  Skeleton,
  SkeletonGroup,
  SkeletonRows,
  Text,
  useIsScreenNarrow,
  useIsTextLarge,
} from '@/components/core';
import { radii, sizes, spacing } from '@/constants';
import { useFormatters } from '@/hooks/useFormatters';
import { useLabels } from '@/hooks/useLabels';
import { useLinks } from '@/hooks/useLinks';
import { formatPhone } from '@/lib/phone';
import { getTradeIllustration } from '@/lib/trades';

import { PartnerStatusBadge } from './PartnerCard';

const MAP_HEIGHT = 120;

export function PartnerSummarySkeleton(): ReactElement {
  return (
    <SkeletonGroup>
      <View style={styles.identity}>
        <Skeleton width={sizes.tileLarge} height={sizes.tileLarge} radius={radii.tile} />
        <View style={styles.titles}>
          <Skeleton width="70%" />
          <Skeleton width="45%" />
        </View>
      </View>
      <Card>
        <Skeleton height={MAP_HEIGHT} radius={radii.tile} />
        <SkeletonRows count={2} />
      </Card>
      <Card>
        <SkeletonRows count={1} />
      </Card>
    </SkeletonGroup>
  );
}

export function PartnerSummary({ partner }: { partner: Partner }): ReactElement {
  const { t } = useTranslation(['admin', 'address']);
  const { map } = useAdapters();
  const { callPhone } = useLinks();
  const { formatDate } = useFormatters();
  const { getTradeLabel } = useLabels();
  const isScreenNarrow = useIsScreenNarrow();
  const isTextLarge = useIsTextLarge();
  const { id, name, lat, lng, phone } = partner;

  return (
    <>
      <View style={styles.identity}>
        {!isTextLarge && (
          <ImageTile
            illustration={getTradeIllustration(partner.category)}
            photoUrl={partner.coverPhotoUrl}
            size={isScreenNarrow ? sizes.tileSmall : sizes.tileLarge}
          />
        )}
        <View style={styles.titles}>
          <Text role="heading" variant="heading">
            {name}
          </Text>
          <View style={styles.status}>
            <PartnerStatusBadge status={partner.status} />
            <Text variant="caption" color="secondary">
              {getTradeLabel(partner.category)}
            </Text>
          </View>
        </View>
      </View>
      <Card style={styles.card}>
        {map.isAvailable && (
          <map.MapView
            accessibilityLabel={t('address:mapLabel')}
            pins={[{ id, label: name, lat, lng }]}
            isInteractive={false}
            style={styles.map}
          />
        )}
        <View style={styles.rows}>
          <Row
            icon="place"
            label={partner.address}
            description={t('detail.partnerSince', { date: formatDate(partner.createdAt) })}
          />
          {phone && <Divider />}
          {phone && (
            <Row
              icon="call"
              label={t('staff.call', { phone: formatPhone(phone).replaceAll(' ', '\u00A0') })}
              onPress={() => callPhone(phone)}
            />
          )}
        </View>
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  identity: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  titles: { flex: 1, gap: spacing.xs },
  status: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  card: { padding: 0, gap: 0, overflow: 'hidden' },
  map: { height: MAP_HEIGHT },
  rows: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
});
