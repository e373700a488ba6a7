const services = ['content', 'native', 'theme', 'protocol'];
const mayImport = {
  domain: [],
  content: ['domain'],
  theme: ['domain'],
  protocol: ['domain'],
  storage: ['domain'],
  native: ['protocol', 'domain'],
  stores: [...services, 'domain'],
  components: ['stores', ...services, 'domain'],
  screens: ['components', 'stores', ...services, 'domain'],
  navigation: ['screens', 'components', 'stores', ...services, 'domain'],
};
const folders = [...Object.keys(mayImport), 'pages', 'test', 'dev'];

function importsOnly(files, allowed, packages = []) {
  const group = folders
    .filter(folder => !allowed.includes(folder))
    .flatMap(folder =>
      ['../', '../../', '../../../', '../../../../', '**/src/'].map(
        prefix => prefix + folder,
      ),
    );
  const message = `This folder imports only from: ${allowed.join(', ')}.`;
  return {
    files,
    rules: {
      'no-restricted-imports': [
        'error',
        {paths: packages, patterns: [{group, message}]},
      ],
    },
  };
}

const react = ['react', 'react-native'];

module.exports = {
  root: true,
  extends: '@react-native',
  ignorePatterns: ['dist', 'src/assets/generated', 'test/fixtures'],
  reportUnusedDisableDirectives: true,
  env: {es2022: true},
  rules: {
    'no-empty': 'error',
    'react-native/no-color-literals': 'error',
  },
  overrides: [
    {
      files: ['*.ts', '*.tsx'],
      rules: {'@typescript-eslint/no-explicit-any': 'error'},
    },
    {files: ['*.js', '*.mjs'], env: {node: true}},
    {files: ['src/content/templates/**'], env: {browser: true}},
    ...Object.entries(mayImport).map(([layer, allowed]) =>
      importsOnly(
        [`src/${layer}/**`],
        [layer, ...allowed],
        ['domain', 'protocol', 'storage'].includes(layer) ? react : [],
      ),
    ),
    importsOnly(['pages/**'], ['pages', 'protocol', 'domain'], react),
  ],
};
