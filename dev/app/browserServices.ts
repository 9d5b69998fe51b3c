import type { DeviceServices, SharedFile } from '@/services/device/deviceServices';

import { showBrowserConfirmation } from './browserConfirmation';
import { openBrowserDirectory } from './browserStorage';

async function readPickedFile(uri: string): Promise<string> {
  const bytes = new Uint8Array(await (await fetch(uri)).arrayBuffer());
  return btoa(Array.from(bytes, (byte) => String.fromCharCode(byte)).join(''));
}

function downloadBlob(fileName: string, blob: Blob): Promise<void> {
  Object.assign(document.createElement('a'), {
    href: URL.createObjectURL(blob),
    download: fileName,
  }).click();
  return Promise.resolve();
}

function shareFile({ fileName, mimeType, base64 }: SharedFile): Promise<void> {
  const bytes = Uint8Array.from(atob(base64), (character) => character.charCodeAt(0));
  return downloadBlob(fileName, new Blob([bytes], { type: mimeType }));
}

/** Stand-ins for the browser preview. Sharing downloads a file. */
export const BROWSER_SERVICES: DeviceServices = {
  openDirectory: openBrowserDirectory,
  readPickedFile,
  shareFile,
  shareText: (text) => downloadBlob('stepwell.txt', new Blob([text])),
  showConfirmation: showBrowserConfirmation,
};
