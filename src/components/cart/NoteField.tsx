import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TextField } from '@/components/core';
import { MAX_NOTE_LENGTH } from '@/store/cart';

export function NoteField(props: Omit<ComponentProps<typeof TextField>, 'label'>): ReactElement {
  const { t } = useTranslation('cart');
  return (
    <TextField
      label={t('note.label')}
      placeholder={t('note.placeholder')}
      icon="edit-note"
      maxLength={MAX_NOTE_LENGTH}
      returnKeyType="done"
      {...props}
    />
  );
}
