export interface Licence {
  name: string;
  version: string;
  licence: string;
  text: string;
}

export async function loadLicences(): Promise<Licence[]> {
  const {packages, paragraphs} = (await import('../assets/generated/licences'))
    .default;
  return packages.map(entry => ({
    ...entry,
    text: entry.text.map(index => paragraphs[index]).join('\n\n'),
  }));
}
