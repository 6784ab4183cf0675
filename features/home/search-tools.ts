import { TOOLS, type Tool } from '@/constants/tools';

const WORD_SEPARATOR_PATTERN = /[\s.,/'’-]+/;

/** Returns the tools that match every word of `query`, singular or plural, in Home's order. */
export function searchTools(query: string): Tool[] {
  const stems = query
    .toLowerCase()
    .split(WORD_SEPARATOR_PATTERN)
    .map((word) => word.replace(/s$/, ''));
  return Object.values(TOOLS).filter(({ name, description, keywords }) => {
    const text = `${name} ${name.replaceAll(' ', '')} ${description} ${keywords} calculator`.toLowerCase();
    return stems.every((stem) => text.includes(stem));
  });
}
