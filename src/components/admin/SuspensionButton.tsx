import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { constraints } from '@/apis/constraints';
import type { Partner } from '@/apis/partners';
import { Button, ConfirmSheet, FormTextField } from '@/components/core';
import { useReactivateShop, useSuspendShop } from '@/hooks/usePartners';
import { getRequiredRules } from '@/lib/fieldRules';
import { showToast } from '@/lib/toast';

/** Suspends an active shop, after asking for the reason, or reactivates a suspended one. */
export function SuspensionButton({ partner }: { partner: Partner }): ReactElement {
  const { t } = useTranslation('admin');
  const [isConfirming, setIsConfirming] = useState(false);
  const form = useForm({ defaultValues: { reason: '' } });
  const suspend = useSuspendShop(partner.id);
  const reactivate = useReactivateShop(partner.id);

  const suspendShop = form.handleSubmit(({ reason }) =>
    suspend.mutate(reason, {
      onSuccess: () => {
        setIsConfirming(false);
        form.reset();
        showToast({ type: 'success', title: t('suspension.suspended') });
      },
    }),
  );

  function reactivateShop(): void {
    reactivate.mutate(undefined, {
      onSuccess: () => showToast({ type: 'success', title: t('suspension.reactivated') }),
    });
  }

  return (
    <>
      {partner.status === 'active' ? (
        <Button
          label={t('suspension.suspend')}
          icon="block"
          variant="danger"
          onPress={() => setIsConfirming(true)}
        />
      ) : (
        <Button
          label={t('suspension.reactivate')}
          icon="play-arrow"
          variant="secondary"
          loading={reactivate.isPending}
          onPress={reactivateShop}
        />
      )}
      <ConfirmSheet
        visible={isConfirming}
        onClose={() => setIsConfirming(false)}
        title={t('suspension.suspendTitle')}
        subtitle={partner.name}
        message={t('suspension.suspendMessage')}
        confirmLabel={t('suspension.confirm')}
        confirmVariant="danger"
        loading={suspend.isPending}
        onConfirm={suspendShop}
      >
        <FormTextField
          control={form.control}
          name="reason"
          rules={getRequiredRules()}
          label={t('suspension.reason')}
          hint={t('suspension.reasonHint')}
          maxLength={constraints.SuspendShopRequest.reason.maxLength}
          multiline
        />
      </ConfirmSheet>
    </>
  );
}
