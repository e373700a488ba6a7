export * from './AboutCard';
export * from './AppearanceOptions';
export * from './DataOptions';
export * from './EditorOptions';
export * from './LicenceList';
export * from './OptionGroup';
export * from './OptionRows';
