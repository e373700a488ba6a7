export * from './TransferDialogs';
