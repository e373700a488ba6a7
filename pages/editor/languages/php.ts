import {html} from '@codemirror/lang-html';
import {php} from '@codemirror/lang-php';

const template = html({matchClosingTags: false, autoCloseTags: false});

export default [php({baseLanguage: template.language}), template.support];
