export * from './NewProjectSheet';
export * from './ProjectList';
export * from './ProjectMenu';
export * from './ProjectPicker';
