import { shareAsync } from 'expo-sharing';
import { Alert, type AlertButton, Share } from 'react-native';

import { AppError } from '@/domain/errors';

import {
  type Confirmation,
  type DeviceServices,
  SHARED_FILES_DIRECTORY,
  type SharedFile,
} from './deviceServices';
import { openDirectory, readPickedFile } from './fileSystem';

async function shareFile({ fileName, mimeType, base64 }: SharedFile): Promise<void> {
  const directory = openDirectory('cache', SHARED_FILES_DIRECTORY);
  await directory.writeFile(fileName, base64);
  const uri = await directory.getFileUri(fileName);
  if (!uri) {
    throw new AppError('storage-full', `file ${fileName} was removed before it could be shared`);
  }
  await shareAsync(uri, { mimeType });
}

async function shareText(message: string): Promise<void> {
  await Share.share({ message });
}

function showConfirmation({
  title,
  message,
  cancelLabel,
  actions,
}: Confirmation): Promise<number | null> {
  return new Promise((resolve) => {
    const cancelButton: AlertButton = {
      text: cancelLabel,
      style: 'cancel',
      onPress: () => resolve(null),
    };
    const actionButtons = actions.map(({ label, isDestructive }, index): AlertButton => ({
      text: label,
      style: isDestructive ? 'destructive' : 'default',
      onPress: () => resolve(index),
    }));
    Alert.alert(title, message, [cancelButton, ...actionButtons], {
      cancelable: true,
      onDismiss: () => resolve(null),
    });
  });
}

export const NATIVE_SERVICES: DeviceServices = {
  openDirectory,
  readPickedFile,
  shareFile,
  shareText,
  showConfirmation,
};
