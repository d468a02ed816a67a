import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAdapters } from '@/adapters/context';
import type { ImageOrigin, PickedFile } from '@/adapters/types';

import { Row, RowGroup } from './Row';
import { Sheet } from './Sheet';

interface PhotoSheetProps {
  visible: boolean;
  onClose: () => void;
  title: string;
  onPick: (photo: PickedFile) => void;
  /** Leave out when there is no photo to remove. */
  onRemove?: () => void;
}

/** Offers the camera and the photo library, and closes once a choice is made. */
export function PhotoSheet({ onPick, onRemove, ...sheetProps }: PhotoSheetProps): ReactElement {
  const { t } = useTranslation('core');
  const { filePicker } = useAdapters();
  // The sheet stays open under the picker: iOS cannot present one while a modal is closing.
  const picker = useMutation({
    mutationFn: (origin: ImageOrigin) => filePicker.pickImage(origin),
    onSuccess(photo) {
      if (!photo) return;
      sheetProps.onClose();
      onPick(photo);
    },
  });

  function handleRemove(): void {
    sheetProps.onClose();
    onRemove?.();
  }

  return (
    <Sheet {...sheetProps}>
      <RowGroup>
        <Row icon="photo-camera" label={t('takePhoto')} onPress={() => picker.mutate('camera')} />
        <Row
          icon="photo-library"
          label={t('choosePhoto')}
          onPress={() => picker.mutate('library')}
        />
        {onRemove && (
          <Row icon="delete" tone="danger" label={t('removePhoto')} onPress={handleRemove} />
        )}
      </RowGroup>
    </Sheet>
  );
}
