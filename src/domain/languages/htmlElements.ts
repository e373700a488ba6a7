export const wordsOf = (list: string) => list.trim().split(/\s+/);

/** Every current HTML element, the most often written first. */
export const HTML_TAGS = new Set(
  wordsOf(`
    p div a h1 h2 h3 li ul img span button strong em section input label form
    script style link br header footer main nav ol table tr td th body head
    title html meta article aside select option textarea h4 h5 h6 b i hr small
    figure figcaption blockquote code pre video audio source canvas details
    summary thead tbody tfoot caption fieldset legend picture dialog iframe
    time mark dl dt dd abbr address area base bdi bdo cite col colgroup data
    datalist del dfn embed hgroup ins kbd map menu meter noscript object
    optgroup output progress q rp rt ruby s samp search selectedcontent slot
    sub sup template track u var wbr
  `),
);

/** Elements with no content and no closing tag, obsolete ones included. */
export const VOID_TAGS = new Set(
  wordsOf(`
    area base br col embed hr img input link meta source track wbr
    basefont bgsound frame keygen param
  `),
);
