import fc from 'fast-check';

const words = (list: string) => list.split('|');

const ANYWHERE = words(
  ' |\n|\r\n|\t|a|0|.|,|;|:|=|"|\'|\\|/|-|%|#|(|)|{|}|[|]|<|>|“|”|\u00a0|\ud83d|\0|İ|__proto__|constructor',
);
const ADDRESSES = words(
  'a.css|a.js|a.png|./|../|//|http://x.test/|https://x.test/|data:|%20|?',
);
const CSS = words(
  'a{|b:c;|/*|*/|url(|url("|@import |@media |@namespace |@charset |image-set(|--a:|[src=|!important|\\"',
);
const JS = words(
  '`|${|/*|*/|//|=>|a=>|a.|a(|a+|for(;;)|while(a)|do |if(a)|else |function a(){|class a{|import |import(|import "./a.js";|export |from |await |async |yield |let |a:|"use strict";|eval(|location|location=|.href|import.meta|new |return |"a.png"|fetch(',
);
const HTML = words(
  '<a |<p>|</p>|<b>|</b>|<div>|</div>|<li>|<br>|<td>|<table>|<svg>|</svg>|<template>|<title>|<!--|-->|</|/>|&amp;|&|<img |<img src="|<img srcset="|<a href="|<p style="|<p onclick="|<link rel=stylesheet href=|<meta |charset=|<base |<iframe |<script |<script>|</script>|<script type=importmap>|<script type=module>|<style>|</style>|src=|class="',
);
const JSON_SCRAPS = words('"a"|"a":|{"a":|true|null|1e|//|/*|\\u');

/** Small pieces that mean something in each language. */
export const SCRAPS = {
  html: [...HTML, ...HTML, ...ANYWHERE, ...ADDRESSES, ...CSS, ...JS],
  css: [...CSS, ...CSS, ...ANYWHERE, ...ADDRESSES],
  js: [...JS, ...ANYWHERE, ...ADDRESSES],
  json: [...JSON_SCRAPS, ...ANYWHERE],
};

export const jumble = (language, minLength = 0, maxLength = 30) =>
  fc.string({
    unit: fc.constantFrom(...SCRAPS[language]),
    minLength,
    maxLength,
    size: 'max',
  });
