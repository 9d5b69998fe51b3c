/** The callable protocol encodes `undefined` as `null`, which an optional property does not allow. */
export function removeUndefinedProperties<Value>(value: Value): Value {
  return JSON.parse(JSON.stringify(value)) as Value;
}
