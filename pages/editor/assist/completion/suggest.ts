import {suggestCss} from './suggestCss';
import {suggestHtml} from './suggestHtml';
import type {Spot, Suggestions} from './suggestion';
import {suggestJs} from './suggestJs';

const BY_LANGUAGE = {html: suggestHtml, css: suggestCss, js: suggestJs};

export const suggest = (spot: Spot): Promise<Suggestions | null> =>
  BY_LANGUAGE[spot.language](spot);
