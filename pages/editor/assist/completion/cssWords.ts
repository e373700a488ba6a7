import {wordsOf} from '../../../../src/domain/languages/htmlElements';
import {wordLists} from './wordLists';

// Each list has the most used first.

export const PROPERTIES = wordsOf(`
  color background background-color margin padding display width height
  font-size font-family font-weight border border-radius text-align gap
  justify-content align-items flex-direction flex flex-wrap position top left
  right bottom max-width min-height line-height margin-top margin-bottom
  margin-left margin-right padding-top padding-bottom padding-left
  padding-right grid-template-columns grid-column text-decoration box-shadow
  box-sizing opacity overflow cursor transition transform z-index list-style
  border-color border-bottom border-top font-style letter-spacing
  text-transform object-fit aspect-ratio outline content animation min-width
  max-height background-image background-size white-space place-items
`);

/** The browser says which of these suit a property. */
export const KEYWORDS = wordsOf(`
  flex grid block inline-block inline center space-between space-around
  space-evenly column row wrap nowrap relative absolute fixed sticky bold italic
  underline uppercase pointer solid dashed dotted border-box cover contain
  white black red blue green orange gold teal navy purple pink gray tomato
  transparent none auto hidden scroll left right start end flex-start flex-end
  stretch baseline top bottom normal no-repeat fit-content static visible
`);

/** A call of each function, to ask the browser with. */
export const CALLS = wordsOf(`
  rgb(0,0,0) hsl(0,0%,0%) url(a) linear-gradient(red,red)
  radial-gradient(red,red) repeat(2,1fr) minmax(0,1fr) calc(1px) min(1px)
  max(1px) clamp(1px,1px,1px) translate(0) translateX(0) translateY(0)
  rotate(0deg) scale(1) blur(1px) brightness(1) grayscale(1) var(--a)
`);

const EASINGS = 'ease ease-in-out ease-in ease-out linear none';

/** For properties that take any name, where the browser would accept every keyword. */
export const NAMED_VALUES = wordLists({
  'font font-family': 'system-ui sans-serif serif monospace cursive inherit',
  'transition transition-property': `all opacity transform color background-color ${EASINGS}`,
  animation: `infinite alternate forwards both ${EASINGS}`,
  'list-style list-style-type': 'none disc circle square decimal lower-alpha',
  'grid-column grid-row grid-area': 'span auto',
  'color-scheme': 'light dark',
});

export const PSEUDO_CLASSES = wordsOf(`
  hover focus-visible focus active first-child last-child nth-child( not( has(
  is( where( root checked disabled invalid user-invalid visited focus-within
  nth-of-type( first-of-type last-of-type empty target required
`);

export const PSEUDO_ELEMENTS = wordsOf(
  'before after placeholder marker selection first-letter first-line backdrop',
);

export const AT_RULES = wordsOf(
  'media keyframes import font-face supports container layer property',
);

export const MEDIA_FEATURES = wordsOf(`
  min-width max-width width orientation hover prefers-color-scheme
  prefers-reduced-motion min-height max-height
`);
