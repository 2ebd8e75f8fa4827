import { File, Paths } from 'expo-file-system';
import * as ImagePicker from 'expo-image-picker';
import { Platform } from 'react-native';

import { convertPhoto } from './photoConversion';
import { pickPhoto } from './photoPicker';

jest.mock('expo-image-picker');
jest.mock('./photoConversion', () => ({ convertPhoto: jest.fn() }));

const picker = jest.mocked(ImagePicker);
const GRANTED = { granted: true, status: ImagePicker.PermissionStatus.GRANTED, expires: 0, canAskAgain: true };
const DENIED = { ...GRANTED, granted: false, status: ImagePicker.PermissionStatus.DENIED };
const SELECTION = {
  canceled: false as const,
  assets: [{ uri: 'file:///a.heic', mimeType: 'image/heic', width: 9, height: 9 }],
};
const convertedFile = new File(Paths.cache, 'converted.jpg');
const convertedPhoto = { uri: convertedFile.uri, name: 'photo.jpeg', type: 'image/jpeg' };
const versionSpy = jest.spyOn(Platform, 'Version', 'get');

beforeEach(() => {
  versionSpy.mockReturnValue(34);
  picker.requestCameraPermissionsAsync.mockResolvedValue(GRANTED);
  picker.requestMediaLibraryPermissionsAsync.mockResolvedValue(GRANTED);
  picker.launchCameraAsync.mockResolvedValue(SELECTION);
  picker.launchImageLibraryAsync.mockResolvedValue(SELECTION);
  jest.mocked(convertPhoto).mockResolvedValue(convertedPhoto);
  convertedFile.write(new Uint8Array(2048));
});

test('returns the converted photo as a file descriptor for FormData', async () => {
  const result = await pickPhoto('gallery');

  expect(convertPhoto).toHaveBeenCalledWith('file:///a.heic', 'image/heic');
  expect(result).toMatchObject({ status: 'picked', file: { byteCount: 2048, formDataValue: convertedPhoto } });
});

test('opens the camera with a square crop', async () => {
  await pickPhoto('camera');

  expect(picker.launchCameraAsync).toHaveBeenCalledWith(
    expect.objectContaining({ allowsEditing: true, aspect: [1, 1] }),
  );
});

test('reports a denied camera permission', async () => {
  picker.requestCameraPermissionsAsync.mockResolvedValue(DENIED);

  expect(await pickPhoto('camera')).toEqual({ status: 'permissionDenied' });
});

test('reports a denied gallery permission', async () => {
  picker.requestMediaLibraryPermissionsAsync.mockResolvedValue(DENIED);

  expect(await pickPhoto('gallery')).toEqual({ status: 'permissionDenied' });
});

test('the camera does not request the gallery permission on a current system', async () => {
  await pickPhoto('camera');

  expect(picker.requestMediaLibraryPermissionsAsync).not.toHaveBeenCalled();
});

test('the camera requests the storage permission on Android 9 only', async () => {
  versionSpy.mockReturnValue(28);

  await pickPhoto('camera');

  expect(picker.requestMediaLibraryPermissionsAsync).toHaveBeenCalledTimes(Platform.OS === 'android' ? 1 : 0);
});

test('reports a cancelled picker', async () => {
  picker.launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await pickPhoto('gallery')).toEqual({ status: 'cancelled' });
});

test('refuses a converted file over 5 MB', async () => {
  convertedFile.write(new Uint8Array(5 * 1024 * 1024 + 1));

  expect(await pickPhoto('gallery')).toEqual({ status: 'tooLarge' });
});
