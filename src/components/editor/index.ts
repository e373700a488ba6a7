export * from './CodeEditor';
export * from './EditActions';
export * from './keepFocus';
export * from './KeyRow';
export * from './ProblemList';
export * from './StatusStrip';
