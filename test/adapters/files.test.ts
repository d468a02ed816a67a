import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import * as ImagePicker from 'expo-image-picker';
import { shareAsync } from 'expo-sharing';

import { filePicker } from '@/adapters/native/filePicker';
import { fileSharing } from '@/adapters/native/fileSharing';
import { CameraPermissionError } from '@/lib/errors';

jest.mock('expo-document-picker');
jest.mock('expo-image-picker');
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const imagePicker = jest.mocked(ImagePicker);
const PHOTO = { uri: 'file:///cache/photo.jpg', mimeType: 'image/jpeg', width: 800, height: 800 };

function mockCameraPermission(granted: boolean) {
  imagePicker.requestCameraPermissionsAsync.mockResolvedValue({
    granted,
  } as ImagePicker.PermissionResponse);
}

test('a picked document is a file reference in the field `file`', async () => {
  // Jest has Node's FormData, which would turn the reference into text.
  const appendSpy = jest.spyOn(FormData.prototype, 'append');
  const reference = { uri: 'file:///cache/prix.csv', name: 'prix.csv' };
  const asset = { ...reference, mimeType: 'text/csv', lastModified: 0 };
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets: [asset] });

  await filePicker.pickDocument(['text/csv']);

  expect(appendSpy).toHaveBeenCalledWith('file', { ...reference, type: 'text/csv' });
});

test('a cancelled picker gives null', async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

  expect(await filePicker.pickDocument(['text/csv'])).toBeNull();
});

test('the photo library is opened with no permission request', async () => {
  imagePicker.launchImageLibraryAsync.mockResolvedValue({ canceled: false, assets: [PHOTO] });

  expect(await filePicker.pickImage('library')).toMatchObject({ uri: PHOTO.uri });
  expect(imagePicker.requestMediaLibraryPermissionsAsync).not.toHaveBeenCalled();
});

test('the camera is opened once it is allowed', async () => {
  mockCameraPermission(true);
  imagePicker.launchCameraAsync.mockResolvedValue({ canceled: false, assets: [PHOTO] });

  expect(await filePicker.pickImage('camera')).toMatchObject({ uri: PHOTO.uri });
});

test('a refused camera rejects with an error that has a text', async () => {
  mockCameraPermission(false);

  await expect(filePicker.pickImage('camera')).rejects.toThrow(CameraPermissionError);
});

test('a shared file replaces an earlier one of the same name', async () => {
  const file = { name: 'export.json', mimeType: 'application/json' };
  await fileSharing.shareFile({ ...file, content: 'first export' });

  await fileSharing.shareFile({ ...file, content: 'second' });

  const [uri, options] = jest.mocked(shareAsync).mock.lastCall!;
  expect(await new File(uri).text()).toBe('second');
  expect(options).toMatchObject({ mimeType: 'application/json' });
});
