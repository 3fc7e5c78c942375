import type {ClientRequest} from 'node:http';
import {defineConfig, type ProxyOptions} from 'vite';
import {API_PATH, MAILBOX_PATH} from './preview/routes';
import {buildHttpUrl, LOOPBACK_HOST} from './tooling/addresses';
import {createPrintPlugin} from './tooling/print-plugin';

// Libraries keep their browser code in `.web.*` files. The app has none.
const extensions = [
  '.web.tsx',
  '.web.ts',
  '.web.js',
  '.tsx',
  '.ts',
  '.mjs',
  '.js',
  '.json',
];
// React Native libraries publish JSX in `.js` files.
const moduleTypes = {'.js': 'jsx'} as const;

const {env} = process;
const apiAddress = env.HTTP_ADDRESS || `${LOOPBACK_HOST}:8080`;
const mailboxAddress = env.DEV_MAILBOX_ADDRESS || `${LOOPBACK_HOST}:8025`;
const previewPort = Number(env.PREVIEW_PORT || 5173);

function createProxy(pathPrefix: string, address: string): ProxyOptions {
  return {
    target: buildHttpUrl(address),
    rewrite: path => path.slice(pathPrefix.length),
  };
}

function moveTokenToHeader(request: ClientRequest): void {
  const {pathname, searchParams} = new URL(request.path, 'http://localhost');
  request.path = pathname;
  request.setHeader(
    'Authorization',
    `Bearer ${encodeURIComponent(searchParams.get('token') ?? '')}`,
  );
}

export default defineConfig(({mode}) => ({
  plugins: [createPrintPlugin()],
  clearScreen: false,
  define: {global: 'globalThis', __DEV__: mode === 'development'},
  resolve: {alias: {'react-native': 'react-native-web'}, extensions},
  oxc: {jsx: {runtime: 'automatic'}},
  optimizeDeps: {rolldownOptions: {moduleTypes, resolve: {extensions}}},
  build: {
    outDir: '../build/preview',
    emptyOutDir: true,
    minify: false,
    reportCompressedSize: false,
    chunkSizeWarningLimit: Infinity,
    rolldownOptions: {moduleTypes},
  },
  server: {
    host: LOOPBACK_HOST,
    port: previewPort,
    strictPort: true,
    proxy: {
      [API_PATH]: {
        ...createProxy(API_PATH, apiAddress),
        ws: true,
        configure: proxy => proxy.on('proxyReqWs', moveTokenToHeader),
      },
      [MAILBOX_PATH]: createProxy(MAILBOX_PATH, mailboxAddress),
    },
  },
  preview: {port: previewPort},
}));
