import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Shop } from '@/apis/shops';
import {
  Badge,
  Banner,
  Icon,
  Illustration,
  ImageTile,
  Text,
  Touchable,
  useIsScreenNarrow,
  useIsTextLarge,
} from '@/components/core';
import { sizes, spacing } from '@/constants';
import { useFormatters } from '@/hooks/useFormatters';
import { useShopStatus } from '@/hooks/useShopStatus';
import { getTradeIllustration } from '@/lib/trades';

import { ShopHoursSheet } from './ShopHoursSheet';

const PICTURE_SIZE = 88;
/** A longer name would take more than two lines as a title. */
const MAX_TITLE_LENGTH = 28;
const MAX_NARROW_TITLE_LENGTH = 20;

/** Keeps the postcode on the line of its town. */
function formatAddress(address: string): string {
  return address.replace(/(\d{5}) /, '$1\u00A0');
}

export function ShopHero({ shop }: { shop: Shop }): ReactElement {
  const { t } = useTranslation('shops');
  const { formatShortDate } = useFormatters();
  const status = useShopStatus(shop);
  const [areHoursVisible, setAreHoursVisible] = useState(false);
  const illustration = getTradeIllustration(shop.category);
  const isTextLarge = useIsTextLarge();
  const isScreenNarrow = useIsScreenNarrow();
  const isNameLong =
    shop.name.length > (isScreenNarrow ? MAX_NARROW_TITLE_LENGTH : MAX_TITLE_LENGTH);
  const longNameVariant = isTextLarge ? 'bodyStrong' : 'heading';
  const pictureSize = isScreenNarrow ? sizes.tile : PICTURE_SIZE;
  const picture = shop.coverPhotoUrl ? (
    <ImageTile illustration={illustration} photoUrl={shop.coverPhotoUrl} size={pictureSize} />
  ) : (
    <Illustration name={illustration} size={pictureSize} />
  );

  return (
    <View>
      <View style={styles.identity}>
        <View style={styles.text}>
          <Text role="heading" variant={isNameLong ? longNameVariant : 'title'}>
            {shop.name}
          </Text>
          <Text variant="caption" color="secondary">
            {formatAddress(shop.address)}
          </Text>
        </View>
        {!isTextLarge && picture}
      </View>
      <Touchable
        scaleOnPress={false}
        onPress={() => setAreHoursVisible(true)}
        style={styles.status}
      >
        <Badge label={status.label} tone={status.tone} />
        <Text variant="caption" color="secondary">
          {status.detail}
        </Text>
        <View style={styles.hoursLink}>
          <Text variant="label" color="action">
            {t('seeHours')}
          </Text>
          <Icon name="chevron-right" color="action" size={sizes.iconSmall} />
        </View>
      </Touchable>
      <View style={styles.prices}>
        {!isTextLarge && <Icon name="verified" color="action" />}
        <View style={styles.text}>
          <Text variant="caption" color="action">
            {t('samePrices')}
          </Text>
          {shop.pricesUpdatedAt ? (
            <Text variant="small" color="muted">
              {t('pricesUpdatedOn', { date: formatShortDate(shop.pricesUpdatedAt, shop.timeZone) })}
            </Text>
          ) : null}
        </View>
      </View>
      {shop.closedReason && (
        <Banner
          tone="gold"
          icon="schedule"
          title={t(`closed.${shop.closedReason}`)}
          message={t('closed.message')}
          style={styles.banner}
        />
      )}
      <ShopHoursSheet
        shop={shop}
        visible={areHoursVisible}
        onClose={() => setAreHoursVisible(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  identity: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
  status: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
    minHeight: sizes.touchTarget,
    paddingVertical: spacing.sm,
  },
  hoursLink: { flexDirection: 'row', alignItems: 'center' },
  prices: { flexDirection: 'row', gap: spacing.sm },
  banner: { marginTop: spacing.md },
});
