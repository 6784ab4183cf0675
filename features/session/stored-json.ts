import AsyncStorage from '@react-native-async-storage/async-storage';
import type { z } from 'zod';

/** Returns undefined if `key` is absent or its value is not JSON that matches `schema`. */
export async function readStoredJson<Value>(
  key: string,
  schema: z.ZodType<Value>,
): Promise<Value | undefined> {
  const text = await AsyncStorage.getItem(key);
  if (text === null) return undefined;
  try {
    return schema.parse(JSON.parse(text));
  } catch {
    return undefined;
  }
}

export function writeStoredJson(key: string, value: unknown): Promise<void> {
  return AsyncStorage.setItem(key, JSON.stringify(value));
}
