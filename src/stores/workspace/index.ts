export {addFilesToProject} from './addFiles';
export {projectSite} from './projectSite';
