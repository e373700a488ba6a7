const esModulePackages = [
  '(jest-)?react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@exodus',
  'lucide-react-native',
  'roughjs',
  'marked',
  'htmlparser2',
  'domhandler',
  'domutils',
  'domelementtype',
  'dom-serializer',
  'entities',
  'encoding-sniffer',
  'jsonc-parser',
  'standard-navigation',
];

const common = {
  roots: ['<rootDir>/test'],
  testEnvironment: '<rootDir>/test/support/environment.js',
  transform: {'\\.(m?js|tsx?)$': 'babel-jest'},
  transformIgnorePatterns: [
    `node_modules/(?!(${esModulePackages.join('|')})/)`,
    'test/support/environment.js',
  ],
};

const phone = platform => ({
  ...common,
  displayName: platform,
  preset: '@react-native/jest-preset',
  haste: {defaultPlatform: platform, platforms: [platform, 'native']},
  testEnvironmentOptions: {customExportConditions: ['require', 'react-native']},
  setupFilesAfterEnv: ['<rootDir>/test/support/phoneSetup.ts'],
  testMatch: ['**/*.phone.test.ts?(x)'],
});

module.exports = {
  testTimeout: 120000,
  maxWorkers: '100%',
  projects: [
    {
      ...common,
      displayName: 'node',
      setupFilesAfterEnv: ['<rootDir>/test/support/nodeSetup.ts'],
      testMatch: ['**/*.test.ts', '!**/*.phone.test.ts'],
    },
    phone('android'),
    phone('ios'),
  ],
};
