export * from './CodePane';
export * from './SidePanel';
export * from './TitleBar';
export * from './useRoom';
export * from './WorkspaceBars';
export * from './WorkspaceSheets';
