import { TOOLS, type Tool } from '@/constants/tools';

/** Returns the tools that match every word of `query`, in Home's order. */
export function searchTools(query: string): Tool[] {
  const words = query.toLowerCase().split(/[\s-]+/);
  return Object.values(TOOLS).filter(({ name, description, keywords }) => {
    const text = `${name} ${description} ${keywords}`.toLowerCase();
    return words.every((word) => text.includes(word));
  });
}
