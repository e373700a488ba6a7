export * from './context';
export * from './navigationTheme';
export * from './paperTheme';
export * from './themedStyle';
export * from './themes';
export * from './tokens';
