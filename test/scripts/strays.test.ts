import {strayFiles} from '../../scripts/native/strays';

test('a phone bundle may hold the app and its libraries', () => {
  expect(
    strayFiles([
      '__prelude__',
      'index.js',
      'App.tsx',
      'app.json',
      'src/native/database.ts',
      'src/assets/generated/pages/editor.js',
      'node_modules/react-native-webview/lib/WebView.ios.js',
    ]),
  ).toEqual([]);
});

test.each([
  'src/native/database.web.ts',
  'src/native/PageView.web.tsx',
  'dev/samples.ts',
  'test/support/mapRepository.ts',
  'pages/editor/main.ts',
  'web/install.ts',
  'node_modules/react-native-web/dist/index.js',
  'node_modules/@sqlite.org/sqlite-wasm/index.mjs',
])('a phone bundle may not hold %s', path => {
  expect(strayFiles(['App.tsx', path])).toEqual([path]);
});
