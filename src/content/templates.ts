import type {NamedContent} from '../domain/project/files';
import type {TemplateId} from '../domain/project/projects';

export async function loadTemplate(id: TemplateId): Promise<NamedContent[]> {
  return (await import('../assets/generated/templates')).default[id];
}
