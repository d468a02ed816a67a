import * as DocumentPicker from 'expo-document-picker';
import * as ImagePicker from 'expo-image-picker';

import { CameraPermissionError } from '@/lib/errors';

import type { FilePickerAdapter, PickedFile } from '../types';

const IMAGE_OPTIONS: ImagePicker.ImagePickerOptions = {
  mediaTypes: 'images',
  allowsEditing: true,
  aspect: [1, 1],
  quality: 0.7,
};

declare global {
  interface FormData {
    /** React Native's FormData also takes a reference to a local file, which it streams. */
    append(name: string, value: { uri: string; name: string; type: string }): void;
  }
}

function createPickedFile(uri: string, name: string, mimeType?: string): PickedFile {
  const formData = new FormData();
  formData.append('file', { uri, name, type: mimeType ?? 'application/octet-stream' });
  return { name, uri, formData };
}

async function takePhoto(): Promise<ImagePicker.ImagePickerResult> {
  const { granted } = await ImagePicker.requestCameraPermissionsAsync();
  if (!granted) {
    throw new CameraPermissionError();
  }
  return ImagePicker.launchCameraAsync(IMAGE_OPTIONS);
}

export const filePicker: FilePickerAdapter = {
  async pickDocument(mimeTypes) {
    const result = await DocumentPicker.getDocumentAsync({ type: mimeTypes });
    const asset = result.assets?.[0];
    return asset ? createPickedFile(asset.uri, asset.name, asset.mimeType) : null;
  },

  async pickImage(origin) {
    // The system's photo picker needs no permission.
    const result =
      origin === 'camera'
        ? await takePhoto()
        : await ImagePicker.launchImageLibraryAsync(IMAGE_OPTIONS);
    const asset = result.assets?.[0];
    return asset ? createPickedFile(asset.uri, asset.fileName ?? 'photo', asset.mimeType) : null;
  },
};
