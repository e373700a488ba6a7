export {addFilesToProject} from './addFiles';
export * from './createItems';
export * from './deleteItem';
export * from './linking';
export * from './moveItem';
export type {OpenProject} from './OpenProject';
export {projectSite} from './projectSite';
export * from './searchProject';
export * from './versions';
