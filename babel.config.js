module.exports = {
  presets: ['module:@react-native/babel-preset'],
  // htmlparser2 uses `export * as`.
  plugins: ['@babel/plugin-transform-export-namespace-from'],
  env: {test: {plugins: ['@babel/plugin-transform-dynamic-import']}},
};
