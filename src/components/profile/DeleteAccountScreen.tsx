import type { ReactElement } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { isApiError } from '@/apis/errors';
import { CurrentPasswordField } from '@/components/auth/CurrentPasswordField';
import { Banner, Button, DetailHeader, Footer, Row, RowGroup, Screen } from '@/components/core';
import { ActiveOrderBanner } from '@/components/orders/ActiveOrderBanner';
import { useFormSubmit } from '@/hooks/useFormSubmit';
import { useDeleteAccount } from '@/hooks/useMe';
import { showToast } from '@/lib/toast';
import { useSessionStore } from '@/store/session';

export function DeleteAccountScreen(): ReactElement {
  const { t } = useTranslation(['account', 'auth']);
  const isCustomer = useSessionStore((state) => state.session?.role === 'customer');
  const audience = isCustomer ? 'customer' : 'staff';
  const deleteAccount = useDeleteAccount();
  const form = useForm({ defaultValues: { password: '' } });
  const { isSubmitting, submitForm } = useFormSubmit(form, async (values) => {
    await deleteAccount.mutateAsync(values);
    showToast({ type: 'success', title: t('deletion.done') });
  });

  return (
    <FormProvider {...form}>
      <Screen
        header={<DetailHeader title={t('deletion.title')} />}
        footer={
          <Footer caption={t('deletion.warning')}>
            <Button
              label={t('deletion.action')}
              variant="danger"
              loading={isSubmitting}
              onPress={submitForm}
            />
          </Footer>
        }
      >
        {isApiError(deleteAccount.error, 'active_orders') && (
          <>
            <Banner
              icon="block"
              tone="danger"
              title={t('deletion.blockedTitle')}
              message={t(`deletion.${audience}.blocked`)}
            />
            {isCustomer && <ActiveOrderBanner />}
          </>
        )}
        <RowGroup>
          <Row
            icon="person-off"
            tone="gold"
            label={t('deletion.erasedTitle')}
            description={t(`deletion.${audience}.erased`)}
          />
          <Row
            icon="receipt-long"
            label={t('deletion.keptTitle')}
            description={t(`deletion.${audience}.kept`)}
          />
        </RowGroup>
        {/* The return key only closes the keyboard: deleting takes a tap on the button. */}
        <CurrentPasswordField name="password" label={t('deletion.password')} returnKeyType="done" />
      </Screen>
    </FormProvider>
  );
}
