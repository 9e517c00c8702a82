import fs from 'node:fs';
import path from 'node:path';
import {transformAsync} from '@babel/core';
import * as esbuild from 'esbuild';

export const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');

const ANIMATION_IMPORT =
  /from 'react-native-(reanimated|gesture-handler|worklets)'/;

/** Gives worklets their dependency lists, as Metro's Babel configuration does. */
const workletsPlugin = {
  name: 'worklets',
  setup(build) {
    build.onLoad({filter: /[\\/]src[\\/].*\.js$/}, async ({path: filename}) => {
      if (!filename.startsWith(path.join(PROJECT_DIRECTORY, 'src'))) {
        return undefined;
      }
      const source = await fs.promises.readFile(filename, 'utf8');
      if (!ANIMATION_IMPORT.test(source)) {
        return undefined;
      }
      const {code} = await transformAsync(source, {
        filename,
        cwd: PROJECT_DIRECTORY,
        configFile: false,
        sourceMaps: 'inline',
        plugins: [
          '@babel/plugin-syntax-jsx',
          ['react-native-worklets/plugin', {omitNativeOnlyData: true}],
        ],
      });
      return {contents: code, loader: 'jsx'};
    });
  },
};

const EXTENSIONS = ['.tsx', '.ts', '.jsx', '.js'];

const getBuildOptions = (bundleDirectory, {isProduction = false} = {}) => ({
  absWorkingDir: PROJECT_DIRECTORY,
  entryPoints: {
    app: 'dev/preview/index.js',
    panel: 'dev/preview/panel/index.js',
  },
  outdir: bundleDirectory,
  bundle: true,
  logLevel: 'silent',
  jsx: 'automatic',
  loader: {'.js': 'jsx', '.png': 'dataurl', '.jpg': 'dataurl'},
  alias: {'react-native': 'react-native-web'},
  // Libraries ship their browser builds as `.web.*` files.
  resolveExtensions: [
    ...EXTENSIONS.map(extension => `.web${extension}`),
    ...EXTENSIONS,
    '.json',
  ],
  define: {
    global: 'globalThis',
    __DEV__: String(!isProduction),
    'process.env.NODE_ENV': isProduction ? '"production"' : '"development"',
    'process.env': '{}',
  },
  plugins: [workletsPlugin],
});

/**
 * Writes app.js and panel.js to `bundleDirectory`.
 * @param {boolean} [options.isProduction] Omits the libraries' development checks.
 */
export const buildBundle = (bundleDirectory, options) =>
  esbuild.build(getBuildOptions(bundleDirectory, options));

/** Resolves to an incremental bundler with `rebuild()` and `dispose()`. */
export const createBundler = bundleDirectory =>
  esbuild.context({...getBuildOptions(bundleDirectory), sourcemap: true});
