import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { PartnerDetail } from '@/apis/partners';
import {
  Banner,
  Button,
  DetailHeader,
  Footer,
  IconButton,
  OfflineBanner,
  QueryFallbackScreen,
  RowGroup,
  Screen,
} from '@/components/core';
import { SuspensionBanner } from '@/components/settings/SuspensionBanner';
import { useIsOffline } from '@/hooks/useIsOnline';
import { usePartner } from '@/hooks/usePartners';

import { InvitationRow } from './InvitationRow';
import { InviteSheet } from './InviteSheet';
import { PartnerSummary, PartnerSummarySkeleton } from './PartnerSummary';
import { StaffMemberRow } from './StaffMemberRow';
import { SuspensionButton } from './SuspensionButton';
import { useMissingSetup } from './useMissingSetup';

function SetupBanner({ partner }: { partner: PartnerDetail }): ReactElement | null {
  const { t } = useTranslation('admin');
  const missingSetup = useMissingSetup(partner);
  if (!missingSetup) return null;
  const hasTeam = partner.staff.length + partner.invitations.length > 0;
  return (
    <Banner
      icon="pending-actions"
      tone="gold"
      title={missingSetup}
      message={hasTeam ? t('detail.staffCompletes') : t('detail.inviteFirst')}
    />
  );
}

export function PartnerScreen({ shopId }: { shopId: string }): ReactElement {
  const { t } = useTranslation('admin');
  const query = usePartner(shopId);
  const { data: partner, refetch } = query;
  const isOffline = useIsOffline(query.error);
  const [isInviting, setIsInviting] = useState(false);
  const title = t('detail.title');

  if (!partner) {
    return (
      <QueryFallbackScreen
        skeleton={<PartnerSummarySkeleton />}
        glow
        query={query}
        header={<DetailHeader title={title} />}
      />
    );
  }

  const editButton = (
    <IconButton
      icon="edit"
      label={t('form.editTitle')}
      onPress={() => router.push(`/partner/${shopId}/edit`)}
    />
  );
  return (
    <Screen
      glow
      header={<DetailHeader title={title} trailing={editButton} />}
      footer={
        <Footer>
          <Button label={t('staff.invite')} icon="person-add" onPress={() => setIsInviting(true)} />
        </Footer>
      }
      onRefresh={refetch}
    >
      {isOffline && <OfflineBanner updatedAt={query.dataUpdatedAt} onRetry={refetch} />}
      <PartnerSummary partner={partner} />
      <SuspensionBanner shop={partner} />
      <SetupBanner partner={partner} />
      {partner.staff.length > 0 && (
        <RowGroup title={t('staff.title')}>
          {partner.staff.map((member) => (
            <StaffMemberRow key={member.id} shopId={shopId} member={member} />
          ))}
        </RowGroup>
      )}
      {partner.invitations.length > 0 && (
        <RowGroup title={t('invitations.title')}>
          {partner.invitations.map((invitation) => (
            <InvitationRow key={invitation.id} invitation={invitation} />
          ))}
        </RowGroup>
      )}
      <SuspensionButton partner={partner} />
      <InviteSheet shopId={shopId} visible={isInviting} onClose={() => setIsInviting(false)} />
    </Screen>
  );
}
