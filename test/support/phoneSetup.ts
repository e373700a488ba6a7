import {NativeModules} from 'react-native';
import 'react-native-gesture-handler/jestSetup';
import {nativeSqlite, resetPhoneDatabase} from './phoneDatabase';

NativeModules.SQLite = nativeSqlite;

beforeEach(() => resetPhoneDatabase());

jest.mock('react-native-webview', () => require('./webView'));

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

jest.mock('@react-native-clipboard/clipboard', () =>
  require('@react-native-clipboard/clipboard/jest/clipboard-mock'),
);

jest.mock('react-native-share', () => ({
  open: jest.fn(async () => ({success: true, message: ''})),
}));

jest.mock('react-native-fs', () => ({
  CachesDirectoryPath: '/caches',
  appendFile: jest.fn(async () => {}),
  mkdir: jest.fn(async () => {}),
  moveFile: jest.fn(async () => {}),
  read: jest.fn(async () => ''),
  readDir: jest.fn(async () => []),
  readFile: jest.fn(async () => ''),
  stat: jest.fn(async () => ({size: 0})),
  unlink: jest.fn(async () => {}),
  writeFile: jest.fn(async () => {}),
}));

jest.mock('@react-native-documents/picker', () => ({
  errorCodes: {OPERATION_CANCELED: 'OPERATION_CANCELED'},
  isErrorWithCode: error => typeof error?.code === 'string',
  keepLocalCopy: jest.fn(async () => []),
  pick: jest.fn(async () => []),
  types: {allFiles: '*/*'},
}));
