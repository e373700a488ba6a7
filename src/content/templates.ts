import type {NamedContent} from '../domain/files';
import type {TemplateId} from '../domain/projects';

export async function loadTemplate(id: TemplateId): Promise<NamedContent[]> {
  return (await import('../assets/generated/templates')).default[id];
}
