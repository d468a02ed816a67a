import type { FilePickerAdapter, FileSharingAdapter, PickedFile } from '@/adapters/types';

function createPickedFile(file: File): PickedFile {
  const formData = new FormData();
  formData.append('file', file);
  return { name: file.name, uri: URL.createObjectURL(file), formData };
}

function pickFile(mimeTypes: string[]): Promise<PickedFile | null> {
  const input = document.createElement('input');
  input.type = 'file';
  input.accept = mimeTypes.join(',');
  return new Promise((resolve) => {
    input.oncancel = () => resolve(null);
    input.onchange = () => resolve(input.files?.[0] ? createPickedFile(input.files[0]) : null);
    input.click();
  });
}

export const filePicker: FilePickerAdapter = {
  pickDocument: pickFile,
  pickImage: () => pickFile(['image/*']),
};

/** Downloads the file. */
export const fileSharing: FileSharingAdapter = {
  async shareFile({ name, mimeType, content }) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([content], { type: mimeType }));
    link.download = name;
    link.click();
  },
  shareText: (content) =>
    fileSharing.shareFile({ name: 'auvolant.txt', mimeType: 'text/plain', content }),
};
