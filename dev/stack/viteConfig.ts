import { join } from 'node:path';
import { transformAsync } from '@babel/core';
import react from '@vitejs/plugin-react';
import type { InlineConfig, Plugin } from 'vite';
import { rootDirectory } from './paths';

// React Native libraries publish their browser code as `.web.*` files, and JSX in `.js` files.
const sourceExtensions = ['.mjs', '.js', '.ts', '.tsx', '.jsx'];
const extensions = [...sourceExtensions.map((name) => `.web${name}`), ...sourceExtensions, '.json'];
const moduleTypes = { '.js': 'jsx' } as const;
const define = { global: 'globalThis', __DEV__: 'true' };

/** Runs the Babel plugin that Metro runs, on the modules that can hold a worklet. */
const workletsPlugin: Plugin = {
  name: 'worklets',
  enforce: 'pre',
  transform: {
    filter: {
      id: /(mobile\/src|node_modules\/react-native-gesture-handler)\/.*\.[jt]sx?$/,
      code: /['"]worklet['"]|from ['"]react-native-(reanimated|gesture-handler)/,
    },
    async handler(source, filename) {
      const result = await transformAsync(source, {
        filename,
        cwd: rootDirectory,
        configFile: false,
        babelrc: false,
        sourceMaps: true,
        parserOpts: { plugins: filename.endsWith('.ts') ? ['typescript'] : ['typescript', 'jsx'] },
        plugins: [['react-native-worklets/plugin', { omitNativeOnlyData: true }]],
      });
      return { code: result?.code ?? source, map: result?.map };
    },
  },
};

export const viteConfig: InlineConfig = {
  configFile: false,
  root: join(rootDirectory, 'dev/preview'),
  cacheDir: join(rootDirectory, '.cache/vite'),
  logLevel: 'warn',
  clearScreen: false,
  plugins: [workletsPlugin, react()],
  define,
  resolve: { alias: { 'react-native': 'react-native-web' }, extensions },
  optimizeDeps: {
    rolldownOptions: {
      moduleTypes,
      resolve: { extensions },
      transform: { define },
      plugins: [workletsPlugin],
    },
  },
  build: {
    minify: false,
    emptyOutDir: false,
    assetsInlineLimit: 0,
    reportCompressedSize: false,
    chunkSizeWarningLimit: Infinity,
    rolldownOptions: { moduleTypes, checks: { bundlerTimings: false } },
  },
};
