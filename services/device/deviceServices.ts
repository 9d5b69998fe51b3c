import type { OpenDirectory } from '@/sync/ports';

export interface Confirmation {
  title: string;
  message: string;
  cancelLabel: string;
  /** One or two: Android alerts have three buttons at most. */
  actions: { label: string; isDestructive?: boolean }[];
}

export interface SharedFile {
  fileName: string;
  mimeType: string;
  base64: string;
}

/** The platform features that an entry point provides. */
export interface DeviceServices {
  openDirectory: OpenDirectory;
  /** Returns the content of a picked document as base64. */
  readPickedFile: (uri: string) => Promise<string>;
  shareFile: (file: SharedFile) => Promise<void>;
  shareText: (text: string) => Promise<void>;
  /** Resolves to the index of the chosen action, or to `null` on cancel. */
  showConfirmation: (confirmation: Confirmation) => Promise<number | null>;
}

/** The cache directory that holds the files handed to the share sheet. */
export const SHARED_FILES_DIRECTORY = 'shared-files';

/** The cache directories in which Expo's pickers leave their copies. */
const PICKER_DIRECTORIES = ['ImagePicker', 'ImageManipulator', 'DocumentPicker'];

/** Deletes exported files and the copies of picked photos and workbooks. */
export async function deleteTemporaryFiles({
  openDirectory,
}: Pick<DeviceServices, 'openDirectory'>): Promise<void> {
  for (const directoryName of [SHARED_FILES_DIRECTORY, ...PICKER_DIRECTORIES]) {
    const directory = openDirectory('cache', directoryName);
    for (const { name } of await directory.listFiles()) await directory.deleteFile(name);
  }
}
