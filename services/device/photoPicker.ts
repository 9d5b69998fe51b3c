import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  getPendingResultAsync,
  type ImagePickerAsset,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';

import { AppError } from '@/domain/errors';
import { MAX_PHOTO_BYTES, MAX_PHOTO_PIXELS } from '@/domain/limits';
import { getBase64ByteCount } from '@/domain/size';

const JPEG_QUALITIES = [0.8, 0.6, 0.4, 0.2];

export type PhotoSource = 'camera' | 'library';

/** Resolves to a resized JPEG as base64, or to `null` on cancel. The library needs no permission. */
export async function pickPhoto(source: PhotoSource): Promise<string | null> {
  if (source === 'camera' && !(await requestCameraPermissionsAsync()).granted) {
    throw new AppError('camera-denied', 'the camera permission is denied');
  }
  const launchPicker = source === 'camera' ? launchCameraAsync : launchImageLibraryAsync;
  const asset = (await launchPicker({ mediaTypes: ['images'] })).assets?.[0];
  return asset ? compressPhoto(asset) : null;
}

/** Returns the photo that was taken while Android had killed the app, if there is one. */
export async function recoverPendingPhoto(): Promise<string | null> {
  const result = await getPendingResultAsync();
  const asset = result && 'assets' in result ? result.assets?.[0] : undefined;
  return asset ? compressPhoto(asset) : null;
}

async function compressPhoto({ uri, width, height }: ImagePickerAsset): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  if (Math.max(width, height) > MAX_PHOTO_PIXELS) {
    context.resize(width >= height ? { width: MAX_PHOTO_PIXELS } : { height: MAX_PHOTO_PIXELS });
  }
  const image = await context.renderAsync();
  for (const compress of JPEG_QUALITIES) {
    const { base64 } = await image.saveAsync({ format: SaveFormat.JPEG, compress, base64: true });
    if (base64 && getBase64ByteCount(base64) <= MAX_PHOTO_BYTES) return base64;
  }
  throw new AppError(
    'photo-too-large',
    `the photo exceeds ${MAX_PHOTO_BYTES} bytes at the lowest quality`
  );
}
