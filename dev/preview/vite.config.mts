import path from 'node:path';

import {transformAsync} from '@babel/core';
import tailwindcss from 'tailwindcss';
import {defineConfig, type Plugin} from 'vite';

const SOURCE_DIRECTORY = path.resolve(import.meta.dirname, '../../src');

// `.web.js` selects the libraries' own browser implementations.
const extensions = ['.web.js', '.mjs', '.js', '.ts', '.tsx', '.json'];

// These libraries ship worklets that only the Babel plugin can compile.
const workletsPlugin: Plugin = {
  name: 'worklets',
  transform: {
    filter: {
      id: /react-native-(reanimated|gesture-handler|keyboard-controller)\/.*\.js$/,
      code: /['"]worklet['"]|use(Animated\w+|DerivedValue|FrameCallback)\(|runOnUI|scheduleOnUI/,
    },
    handler: compileWorklets,
  },
};

const appWorkletsPlugin: Plugin = {
  name: 'app-worklets',
  transform: {
    filter: {
      id: `${SOURCE_DIRECTORY}/**`,
      code: /react-native-(reanimated|gesture-handler|keyboard-controller)/,
    },
    handler: compileWorklets,
  },
};

async function compileWorklets(
  code: string,
  filename: string,
): Promise<{code?: string; map?: string}> {
  const result = await transformAsync(code, {
    filename,
    configFile: false,
    sourceMaps: true,
    parserOpts: {plugins: ['jsx']},
    plugins: ['react-native-worklets/plugin'],
  });
  return {code: result?.code ?? undefined, map: JSON.stringify(result?.map)};
}

const rolldownOptions = {
  moduleTypes: {'.js': 'jsx'} as const,
  plugins: [workletsPlugin],
  checks: {moduleLevelDirective: false},
};

export default defineConfig(({mode}) => ({
  root: import.meta.dirname,
  plugins: [appWorkletsPlugin],
  define: {__DEV__: mode !== 'production', global: 'globalThis'},
  resolve: {
    alias: {'react-native': 'react-native-web', '@': SOURCE_DIRECTORY},
    extensions,
  },
  oxc: {jsx: {runtime: 'automatic', importSource: 'nativewind'}},
  css: {postcss: {plugins: [tailwindcss()]}},
  optimizeDeps: {
    include: ['nativewind/jsx-dev-runtime'],
    rolldownOptions: {...rolldownOptions, resolve: {extensions}},
  },
  build: {
    rolldownOptions,
    reportCompressedSize: false,
    chunkSizeWarningLimit: Infinity,
  },
}));
