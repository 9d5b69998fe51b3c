import sanitizeFileName from 'sanitize-filename';

/**
 * Creates a function that turns labels into file names that are valid on every system and differ,
 * ignoring case, from each other and from `reservedNames`.
 */
export function createFileNamer(reservedNames: readonly string[] = []): (label: string) => string {
  const usedNames = new Set(reservedNames);
  return (label) => {
    const baseName =
      sanitizeFileName(label.normalize('NFC').replace(/^\.+/, ''), { replacement: '_' }).trim() ||
      '_';
    let name = baseName;
    for (let suffix = 2; usedNames.has(name.toLowerCase()); suffix += 1) {
      name = `${baseName} (${suffix})`;
    }
    usedNames.add(name.toLowerCase());
    return name;
  };
}

export function getPhotoPath(photoId: string): string {
  return `photos/${photoId}.jpg`;
}
