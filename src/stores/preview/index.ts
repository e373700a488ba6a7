export * from './consoleLog';
export type {PreviewSession} from './PreviewSession';
export * from './usePreviewSession';
