import AsyncStorage from '@react-native-async-storage/async-storage';
import type { z } from 'zod';

/** Returns undefined if `key` is absent or its value does not match `schema`. */
export async function readStoredJson<Value>(
  key: string,
  schema: z.ZodType<Value>,
): Promise<Value | undefined> {
  const text = await AsyncStorage.getItem(key);
  return text === null ? undefined : schema.safeParse(JSON.parse(text)).data;
}

export function writeStoredJson(key: string, value: unknown): Promise<void> {
  return AsyncStorage.setItem(key, JSON.stringify(value));
}
