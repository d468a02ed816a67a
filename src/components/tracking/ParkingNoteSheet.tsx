import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Sheet } from '@/components/core';
import type { OrderSheetProps } from '@/components/orders/orderSheet';
import { useUpdateParkingNote } from '@/hooks/useOrderActions';
import { showToast } from '@/lib/toast';

import { ParkingNoteField } from './ParkingNoteField';

export function ParkingNoteSheet({ order, visible, onClose }: OrderSheetProps): ReactElement {
  const { t } = useTranslation('tracking');
  const { mutate: updateNote, isPending } = useUpdateParkingNote(order.id);
  const [draftNote, setDraftNote] = useState<string | null>(null);
  const note = draftNote ?? order.parkingNote ?? '';

  function saveNote(): void {
    updateNote(
      { parkingNote: note.trim() || null },
      {
        onSuccess: () => {
          showToast({ type: 'success', title: t('parkingNote.saved') });
          setDraftNote(null);
          onClose();
        },
      },
    );
  }

  return (
    <Sheet
      visible={visible}
      onClose={onClose}
      title={t('parkingNote.title')}
      footer={<Button label={t('parkingNote.save')} loading={isPending} onPress={saveNote} />}
    >
      <ParkingNoteField value={note} onChange={setDraftNote} onSubmit={saveNote} />
    </Sheet>
  );
}
