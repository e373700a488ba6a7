import {html} from '@codemirror/lang-html';
import {php} from '@codemirror/lang-php';

const template = html({matchClosingTags: false, autoCloseTags: false});

export const languages = {
  php: [php({baseLanguage: template.language}), template.support],
};
