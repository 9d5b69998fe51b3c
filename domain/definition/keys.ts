const MAX_KEY_PREFIX_LENGTH = 34;

/** Returns `baseKey`, with a numeric suffix if one of `existingItems` already has that key. */
export function createUniqueKey(
  baseKey: string,
  existingItems: readonly { key: string }[]
): string {
  const usedKeys = new Set(existingItems.map((item) => item.key));
  let key = baseKey;
  for (let suffix = 2; usedKeys.has(key); suffix += 1) {
    key = `${baseKey.slice(0, MAX_KEY_PREFIX_LENGTH)}_${suffix}`;
  }
  return key;
}

/** Derives a definition key from a UUID, so that it cannot equal the key of a removed item. */
export function createKeyFromUuid(prefix: string, uuid: string): string {
  return `${prefix}_${uuid.slice(0, 8).toLowerCase()}`;
}

/** Returns the element of `Project.populatedFields` that stands for a field. */
export function getFieldPath(entityKey: string, fieldKey: string): string {
  return `${entityKey}.${fieldKey}`;
}
