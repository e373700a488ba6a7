// This brings in two parsers. `./addresses` and `./splice` need neither.
export {relativeAddress, resolveAddress} from './addresses';
export type {FileSource} from './Embedder';
export * from './embedPage';
export * from './findReferences';
export type {Reference} from './reference';
export * from './splice';
