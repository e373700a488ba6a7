export * from './AddFileSheet';
export * from './AssetSheet';
export * from './FileTree';
export * from './itemCommands';
export type {ProjectProps} from './projectProps';
export * from './ProjectSearch';
export * from './RenameDialog';
export * from './TreeActions';
