import { transformAsync } from '@babel/core';
import { fileURLToPath } from 'node:url';
import { defineConfig, type Plugin } from 'vite';
import { createPdfPlugin } from './server/pdfPlugin.mts';

const EXTENSIONS = [
  '.web.tsx',
  '.web.ts',
  '.web.js',
  '.tsx',
  '.ts',
  '.mjs',
  '.js',
  '.json',
];

/** React Native libraries ship JSX in .js files. */
const MODULE_TYPES = { '.js': 'jsx' } as const;

/** Reanimated finds the dependencies of an animated style through this Babel plugin. */
function createWorkletsPlugin(): Plugin {
  return {
    name: 'worklets',
    async transform(code, filename) {
      if (
        filename.includes('node_modules') ||
        !code.includes('useAnimatedStyle')
      ) {
        return null;
      }
      const result = await transformAsync(code, {
        filename,
        configFile: false,
        sourceMaps: true,
        plugins: ['react-native-worklets/plugin'],
      });
      return { code: result?.code ?? code, map: result?.map };
    },
  };
}

export default defineConfig(({ mode }) => ({
  root: fileURLToPath(new URL('.', import.meta.url)),
  plugins: [createWorkletsPlugin(), createPdfPlugin()],
  define: { __DEV__: mode !== 'production', global: 'globalThis' },
  resolve: {
    alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
    extensions: EXTENSIONS,
  },
  optimizeDeps: {
    rolldownOptions: {
      moduleTypes: MODULE_TYPES,
      resolve: { extensions: EXTENSIONS },
    },
  },
  build: {
    outDir: '../build/preview',
    emptyOutDir: true,
    chunkSizeWarningLimit: 4096,
    rolldownOptions: {
      moduleTypes: MODULE_TYPES,
      checks: { moduleLevelDirective: false },
    },
  },
}));
