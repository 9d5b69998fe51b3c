const encoder = new TextEncoder();

/** Returns the UTF-8 size of `value` serialized as JSON. */
export function getJsonByteCount(value: unknown): number {
  return encoder.encode(JSON.stringify(value)).length;
}

/** Returns the decoded size of padded `base64`. */
export function getBase64ByteCount(base64: string): number {
  const paddingLength = base64.slice(-2).split('=').length - 1;
  return Math.floor((base64.length * 3) / 4) - paddingLength;
}

/** Returns the longest prefix of `values` whose JSON fits in `maxBytes`, and at least one value. */
export function takeWithinBytes<T>(values: readonly T[], maxBytes: number): T[] {
  const prefix: T[] = [];
  let byteCount = '[]'.length;
  for (const value of values) {
    byteCount += getJsonByteCount(value) + ','.length;
    if (byteCount > maxBytes && prefix.length > 0) break;
    prefix.push(value);
  }
  return prefix;
}
