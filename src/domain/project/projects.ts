import {newId, timestamp} from '../ids';

export const TEMPLATE_IDS = ['blank', 'bootstrap', 'landing'] as const;
export type TemplateId = (typeof TEMPLATE_IDS)[number];

export const TEMPLATE_TITLES: Record<TemplateId, string> = {
  blank: 'Blank',
  bootstrap: 'Bootstrap',
  landing: 'Landing Page',
};

export interface Project {
  id: string;
  name: string;
  template: TemplateId;
  /** Made from the user's own files; its template is then `blank`. */
  imported: boolean;
  createdAt: string;
  updatedAt: string;
}

export function newProject(name: string, template: TemplateId): Project {
  const now = timestamp();
  return {
    id: newId(),
    name: name.trim(),
    template,
    imported: false,
    createdAt: now,
    updatedAt: now,
  };
}
