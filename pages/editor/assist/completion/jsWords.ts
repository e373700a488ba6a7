import {wordsOf} from '../../../../src/domain/languages/htmlElements';
import {PROPERTIES} from './cssWords';
import {wordLists} from './wordLists';

// Each list has the most used first. A bracket marks a function.

const WINDOW = `setTimeout( setInterval( clearTimeout( clearInterval(
  localStorage sessionStorage alert( prompt( confirm( fetch(
  requestAnimationFrame( getComputedStyle( location navigator`;

export const GLOBALS = wordsOf(`
  const let document console function return if else for while true false new
  null undefined this window Math JSON Number( String( Array Object Date
  ${WINDOW} async await class import export from of in try catch throw switch
  case default break continue typeof parseInt( parseFloat( Promise Map Set
  Error FormData
`);

export const MEMBERS_OF = wordLists({
  document: `querySelector( querySelectorAll( getElementById( createElement(
    addEventListener( body head title documentElement activeElement forms`,
  console: 'log( error( warn( table( info( clear(',
  window: `addEventListener( innerWidth innerHeight scrollY scrollTo(
    matchMedia( ${WINDOW}`,
  Math: 'random( floor( round( ceil( max( min( abs( sqrt( pow( sin( cos( PI',
  JSON: 'stringify( parse(',
  Object: 'keys( values( entries( assign( fromEntries(',
  Array: 'from( isArray(',
  Number: 'isNaN( isInteger( isFinite( parseFloat(',
  Date: 'now( parse(',
  Promise: 'all( resolve( reject( race( allSettled(',
  'localStorage sessionStorage': 'getItem( setItem( removeItem( clear(',
  classList: 'add( remove( toggle( contains( replace(',
  'event e': `target preventDefault( key currentTarget stopPropagation( type
    clientX clientY`,
  'ctx context': `fillStyle fillRect( clearRect( beginPath( moveTo( lineTo( arc(
    fill( stroke( strokeStyle lineWidth fillText( font drawImage(`,
  style: `${PROPERTIES.join(' ').replace(/-(\w)/g, (_, letter: string) =>
    letter.toUpperCase(),
  )} setProperty(`,
});

/** Of elements, arrays, strings and promises, for a value of unknown kind. */
export const MEMBERS = wordsOf(`
  textContent addEventListener( classList value length style push( forEach(
  append( remove( querySelector( querySelectorAll( setAttribute( getAttribute(
  removeAttribute( innerHTML hidden disabled checked dataset id className src
  href focus( click( closest( children parentElement appendChild( prepend(
  replaceChildren( map( filter( find( findIndex( includes( indexOf( join(
  slice( splice( pop( shift( unshift( sort( reverse( reduce( some( every( at(
  trim( split( toUpperCase( toLowerCase( startsWith( endsWith( replace(
  replaceAll( padStart( repeat( toFixed( toString( then( catch( json( text(
  preventDefault( target reset( showModal( close( play( pause( getContext(
  getBoundingClientRect( scrollIntoView( get( set( has( add( delete( size
`);

export const EVENTS = wordsOf(`
  click input submit change keydown keyup focus blur DOMContentLoaded load
  pointerdown pointermove pointerup scroll resize toggle transitionend
`);
