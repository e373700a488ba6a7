export * from './VersionList';
export * from './VersionView';
