export * from './CodePane';
export * from './LowerPanel';
export * from './PagePane';
export * from './SidePanel';
export * from './TitleBar';
export * from './useRoom';
export * from './WorkspaceBars';
export * from './WorkspaceSheets';
