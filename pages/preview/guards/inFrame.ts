import {placeOfSite, type GuardHooks} from '../shared/injected';
import {guardCode} from './guardCode';

declare const __tw: GuardHooks;

__tw.guardText = (code, site) => {
  const {path, line} = placeOfSite(site) ?? {path: '', line: 0};
  return guardCode(code, {path, lineAt: () => line}).code;
};
