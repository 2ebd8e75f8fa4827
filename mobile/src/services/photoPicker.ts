import { File } from 'expo-file-system';
import * as ImagePicker from 'expo-image-picker';
import { Platform } from 'react-native';

import { convertPhoto } from './photoConversion';
import type { PhotoPickResult, PhotoSource } from './types';

const MAX_PHOTO_BYTES = 5 * 1024 * 1024;

const PICKER_OPTIONS: ImagePicker.ImagePickerOptions = {
  mediaTypes: 'images',
  allowsEditing: true,
  aspect: [1, 1],
  cameraType: ImagePicker.CameraType.front,
};

export async function pickPhoto(source: PhotoSource): Promise<PhotoPickResult> {
  if (!(await requestPermissions(source))) return { status: 'permissionDenied' };

  const launchPicker = source === 'camera' ? ImagePicker.launchCameraAsync : ImagePicker.launchImageLibraryAsync;
  const asset = (await launchPicker(PICKER_OPTIONS)).assets?.[0];
  if (!asset) return { status: 'cancelled' };

  const photo = await convertPhoto(asset.uri, asset.mimeType);
  const byteCount = new File(photo.uri).size;
  if (byteCount > MAX_PHOTO_BYTES) return { status: 'tooLarge' };
  return { status: 'picked', file: { name: photo.name, uri: photo.uri, byteCount, formDataValue: photo } };
}

async function requestPermissions(source: PhotoSource): Promise<boolean> {
  if (source === 'camera' && !(await ImagePicker.requestCameraPermissionsAsync()).granted) return false;
  // Before Android 10 (API level 29), launchCameraAsync also requires the storage permission.
  const requiresLibrary = source === 'gallery' || (Platform.OS === 'android' && Platform.Version < 29);
  return !requiresLibrary || (await ImagePicker.requestMediaLibraryPermissionsAsync()).granted;
}
