import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { constraints } from '@/apis/constraints';
import { Button, FormTextField, Sheet } from '@/components/core';
import { useFormSubmit } from '@/hooks/useFormSubmit';
import { useCreateInvitation } from '@/hooks/usePartners';
import { formatEmail } from '@/lib/email';
import { getEmailRules } from '@/lib/fieldRules';
import { showToast } from '@/lib/toast';

interface InviteSheetProps {
  shopId: string;
  visible: boolean;
  onClose: () => void;
}

export function InviteSheet({ shopId, visible, onClose }: InviteSheetProps): ReactElement {
  const { t } = useTranslation(['admin', 'auth']);
  const form = useForm({ defaultValues: { email: '' } });
  const { mutateAsync } = useCreateInvitation(shopId);
  const { isSubmitting, submitForm } = useFormSubmit(form, async ({ email }) => {
    await mutateAsync(email.trim());
    onClose();
    form.reset();
    showToast({ type: 'success', title: t('staff.sent'), message: formatEmail(email) });
  });

  return (
    <Sheet
      visible={visible}
      onClose={onClose}
      title={t('staff.invite')}
      subtitle={t('staff.inviteHelp')}
      footer={<Button label={t('staff.send')} loading={isSubmitting} onPress={submitForm} />}
    >
      <FormTextField
        control={form.control}
        name="email"
        rules={getEmailRules()}
        label={t('staff.email')}
        placeholder={t('auth:fields.emailPlaceholder')}
        icon="mail-outline"
        keyboardType="email-address"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        maxLength={constraints.CreateInvitationRequest.email.maxLength}
        returnKeyType="send"
        onSubmitEditing={submitForm}
      />
    </Sheet>
  );
}
