import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { StaffMember } from '@/apis/partners';
import { ConfirmSheet, IconButton, RingedInitial, Row, useIsTextLarge } from '@/components/core';
import { useRemoveStaffMember } from '@/hooks/usePartners';
import { formatEmail } from '@/lib/email';
import { showToast } from '@/lib/toast';

interface StaffMemberRowProps {
  shopId: string;
  member: StaffMember;
}

export function StaffMemberRow({ shopId, member }: StaffMemberRowProps): ReactElement {
  const { t } = useTranslation('admin');
  const [isConfirming, setIsConfirming] = useState(false);
  const { mutate, isPending } = useRemoveStaffMember(shopId);
  const isTextLarge = useIsTextLarge();
  const name = `${member.firstName} ${member.lastName}`;

  function handleRemoval(): void {
    setIsConfirming(false);
    showToast({ type: 'success', title: t('staff.removed', { name }) });
  }

  return (
    <>
      <Row
        leading={!isTextLarge && <RingedInitial name={member.firstName} />}
        label={name}
        description={formatEmail(member.email)}
        trailing={
          <IconButton
            icon="person-remove"
            label={t('staff.removeNamed', { name })}
            onPress={() => setIsConfirming(true)}
          />
        }
      />
      <ConfirmSheet
        visible={isConfirming}
        onClose={() => setIsConfirming(false)}
        title={t('staff.removeTitle', { name })}
        message={t('staff.removeHelp')}
        confirmLabel={t('staff.remove')}
        confirmVariant="danger"
        loading={isPending}
        onConfirm={() => mutate(member.id, { onSuccess: handleRemoval })}
      />
    </>
  );
}
