import type {TagEntry} from '../domain/learning/tags';

/** In alphabetical order. */
export async function loadTags(): Promise<TagEntry[]> {
  return (await import('../assets/generated/tags')).default;
}

/** Null for a tag that has no entry. */
export async function loadTag(name: string): Promise<TagEntry | null> {
  const wanted = name.toLowerCase();
  return (await loadTags()).find(({tag}) => tag === wanted) ?? null;
}
