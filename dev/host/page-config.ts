import react from '@vitejs/plugin-react';
import type { InlineConfig } from 'vite';

const ENDINGS = ['.tsx', '.ts', '.mjs', '.js', '.jsx'];
/** Libraries ship their own browser builds as `.web` files. The app has none. */
const extensions = [...ENDINGS.map((ending) => `.web${ending}`), ...ENDINGS, '.json'];

/** For the JSX in React Native libraries' `.js` files, and expo-modules-core's unmarked type imports. */
const reactNativeSource = { moduleTypes: { '.js': 'jsx' }, shimMissingExports: true } as const;

const serving = { host: '127.0.0.1', headers: { 'Service-Worker-Allowed': '/' } };

/** How Vite runs the phone's screens in a browser. `root` holds the page's index.html. */
export function pageConfig(root: string): InlineConfig {
  return {
    root,
    configFile: false,
    envDir: false,
    logLevel: 'error',
    clearScreen: false,
    plugins: [react()],
    define: {
      global: 'globalThis',
      // Were it true, Expo would open sockets to Metro, and they would hang and hold up Vite's own.
      __DEV__: 'false',
      'process.env.EXPO_OS': JSON.stringify('web'),
    },
    resolve: { alias: { 'react-native': 'react-native-web' }, extensions },
    optimizeDeps: {
      // Workers are named too: a library that is found late makes Vite reload the page.
      entries: ['index.html', 'workers/*.ts'],
      rolldownOptions: { ...reactNativeSource, resolve: { extensions } },
    },
    worker: { format: 'es' },
    build: { rolldownOptions: reactNativeSource, reportCompressedSize: false },
    server: serving,
    preview: serving,
  };
}
