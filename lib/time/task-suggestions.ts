import { foldSearchText } from '@/lib/database/search-text';

const MAX_SUGGESTION_COUNT = 5;

/** The distinct `recentTasks` that contain `typedText` and differ from it, ignoring case and accents. */
export function suggestTasks(recentTasks: readonly string[], typedText: string): string[] {
  const typedKey = foldSearchText(typedText);
  const tasksByKey = new Map<string, string>();
  for (const task of recentTasks) {
    const key = foldSearchText(task);
    if (key !== typedKey && key.includes(typedKey) && !tasksByKey.has(key)) tasksByKey.set(key, task);
    if (tasksByKey.size === MAX_SUGGESTION_COUNT) break;
  }
  return [...tasksByKey.values()];
}
