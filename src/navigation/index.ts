export * from './AppNavigator';
