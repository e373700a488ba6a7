import {defineConfig} from 'vite';

const endings = ['.tsx', '.ts', '.mjs', '.js', '.json'];
// On a busy computer, the bundler would report its own timings.
const quiet = {bundlerTimings: false};

export default defineConfig(({mode}) => ({
  root: 'web',
  base: './',
  cacheDir: '../.cache/vite',
  logLevel: 'warn',
  define: {__DEV__: mode !== 'production', global: 'globalThis'},
  resolve: {
    alias: [
      {find: /^react-native$/, replacement: 'react-native-web'},
      {
        find: '@react-native-vector-icons/material-design-icons',
        replacement: '/noIcon.ts',
      },
    ],
    extensions: [...endings.map(ending => `.web${ending}`), ...endings],
  },
  worker: {format: 'es', rolldownOptions: {checks: quiet}},
  build: {
    outDir: '../dist/web',
    emptyOutDir: true,
    reportCompressedSize: false,
    // The pages and Prettier are single strings that load on demand.
    chunkSizeWarningLimit: 2000,
    rolldownOptions: {
      // Some React Native packages ship JSX in .js files.
      moduleTypes: {'.js': 'jsx'},
      // Their "use client" lines mean nothing without a server.
      checks: {...quiet, moduleLevelDirective: false},
    },
  },
}));
