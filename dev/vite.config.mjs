import { fileURLToPath } from 'node:url';
import react from '@vitejs/plugin-react';
import { defineConfig, transformWithOxc } from 'vite';

// Libraries ship their browser implementations as .web.* files.
const EXTENSIONS = [
  '.web.mjs',
  '.web.js',
  '.web.ts',
  '.web.tsx',
  '.mjs',
  '.js',
  '.jsx',
  '.ts',
  '.tsx',
  '.json',
];

const otpInputJsxPlugin = {
  name: 'otp-input-jsx',
  enforce: 'pre',
  transform: {
    filter: { id: /react-native-otp-textinput\/.*\.js$/ },
    handler: (code, id) => transformWithOxc(code, id, { lang: 'jsx' }),
  },
};

function createProxyRule(prefix, target) {
  const rewrite = path => path.slice(prefix.length);
  return target ? { [`${prefix}/`]: { target, rewrite, ws: true } } : {};
}

export default defineConfig({
  root: fileURLToPath(new URL('browser', import.meta.url)),
  plugins: [otpInputJsxPlugin, react()],
  define: { global: 'globalThis', __DEV__: 'true' },
  resolve: {
    alias: { 'react-native': 'react-native-web' },
    extensions: EXTENSIONS,
  },
  optimizeDeps: {
    rolldownOptions: {
      resolve: { extensions: EXTENSIONS },
      moduleTypes: { '.js': 'jsx' },
    },
  },
  server: {
    host: '127.0.0.1',
    proxy: {
      ...createProxyRule('/api', process.env.PREVIEW_SERVER_URL),
      ...createProxyRule('/mailbox', process.env.PREVIEW_MAILBOX_URL),
      ...createProxyRule('/test-network', process.env.PREVIEW_NETWORK_URL),
    },
  },
  build: {
    outDir: '../../build/preview',
    emptyOutDir: true,
    minify: false,
    reportCompressedSize: false,
    chunkSizeWarningLimit: Infinity,
  },
});
