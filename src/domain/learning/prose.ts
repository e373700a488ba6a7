export interface ProseSpan {
  style: 'plain' | 'code' | 'bold';
  text: string;
}

const MARKED = /(`[^`]+`|\*\*[^*`]+\*\*)/;

/** Splits one paragraph at its `code` and **bold** marks. */
export const proseSpans = (paragraph: string): ProseSpan[] =>
  paragraph
    .split(MARKED)
    .map((text, index): ProseSpan => {
      if (index % 2 === 0) {
        return {style: 'plain', text};
      }
      return text.startsWith('`')
        ? {style: 'code', text: text.slice(1, -1)}
        : {style: 'bold', text: text.slice(2, -2)};
    })
    .filter(({text}) => text !== '');

export const withoutMarks = (prose: string) =>
  proseSpans(prose)
    .map(({text}) => text)
    .join('');
