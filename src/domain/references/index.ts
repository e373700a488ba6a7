// This brings in two parsers. `./addresses` and `./splice` need neither.
export {relativeAddress, resolveAddress, type Target} from './addresses';
export type {FileSource} from './Embedder';
export * from './embedPage';
export * from './findReferences';
export type {Reference, ReferenceKind} from './reference';
export * from './splice';
