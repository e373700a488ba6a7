module.exports = {
  presets: ['module:@react-native/babel-preset'],
  // htmlparser2 uses `export * as`.
  plugins: ['@babel/plugin-transform-export-namespace-from'],
  env: {
    // Leaves out the components that the app does not use.
    production: {plugins: ['react-native-paper/babel']},
    test: {plugins: ['@babel/plugin-transform-dynamic-import']},
  },
};
