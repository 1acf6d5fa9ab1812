export type JsonObject = Record<string, unknown>;

export function isJsonObject(value: unknown): value is JsonObject {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

/** Returns an empty object for a value of any other type. */
export function readObject(value: unknown): JsonObject {
  return isJsonObject(value) ? value : {};
}

/** Returns an empty array for a value of any other type. */
export function readArray(value: unknown): unknown[] {
  return Array.isArray(value) ? value : [];
}

/** Returns a string, number or boolean as trimmed text, and '' for any other value. */
export function readText(value: unknown): string {
  return typeof value === 'object' || value === undefined
    ? ''
    : String(value).trim();
}
