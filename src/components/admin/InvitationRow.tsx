import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Invitation } from '@/apis/partners';
import { Button, Row, Sheet, Text } from '@/components/core';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useFormatters } from '@/hooks/useFormatters';
import { useResendInvitation, useRevokeInvitation } from '@/hooks/usePartners';
import { formatEmail } from '@/lib/email';
import { showToast } from '@/lib/toast';

export function InvitationRow({ invitation }: { invitation: Invitation }): ReactElement {
  const { t } = useTranslation('admin');
  const { formatDateTime } = useFormatters();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const resend = useResendInvitation();
  const revoke = useRevokeInvitation();
  const email = formatEmail(invitation.email);
  const isExpired = Date.parse(invitation.expiresAt) <= useCurrentTime(60_000);
  const status = isExpired
    ? t('invitations.expired')
    : t('invitations.sentOn', { date: formatDateTime(invitation.sentAt) });

  function reportSuccess(title: string): void {
    setIsSheetVisible(false);
    showToast({ type: 'success', title, message: email });
  }

  return (
    <>
      <Row
        icon={isExpired ? 'timer-off' : 'schedule-send'}
        tone={isExpired ? 'danger' : 'gold'}
        label={email}
        description={status}
        onPress={() => setIsSheetVisible(true)}
      />
      <Sheet
        visible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        title={t('invitations.sheetTitle')}
        subtitle={email}
        footer={
          <>
            <Button
              label={t('invitations.resend')}
              loading={resend.isPending}
              disabled={revoke.isPending}
              onPress={() =>
                resend.mutate(invitation.id, { onSuccess: () => reportSuccess(t('staff.sent')) })
              }
            />
            <Button
              label={t('invitations.revoke')}
              variant="danger"
              loading={revoke.isPending}
              disabled={resend.isPending}
              onPress={() =>
                revoke.mutate(invitation.id, {
                  onSuccess: () => reportSuccess(t('invitations.revoked')),
                })
              }
            />
          </>
        }
      >
        <Text color="secondary">{t('invitations.help')}</Text>
      </Sheet>
    </>
  );
}
