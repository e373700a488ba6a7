export type ScriptKind = 'classic' | 'module' | 'json' | 'other';

const CLASSIC = /^((text|application)\/(x-)?(java|ecma)script)?$/;
const JSON_DATA = /^(importmap|speculationrules|[\w.-]+\/([\w.-]+\+)?json)$/;

/** What a browser makes of a script element with this `type` attribute. */
export function scriptKind(type: string | undefined): ScriptKind {
  const name = type?.trim().toLowerCase() ?? '';
  if (name === 'module') {
    return 'module';
  }
  if (CLASSIC.test(name)) {
    return 'classic';
  }
  return JSON_DATA.test(name) ? 'json' : 'other';
}
