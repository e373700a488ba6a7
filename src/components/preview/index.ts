export * from './ConsolePanel';
export * from './ConsoleStrip';
export * from './PreviewPane';
