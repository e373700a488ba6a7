export * from './ExportSheet';
export * from './TransferDialogs';
