import { fileURLToPath } from 'node:url'

import { transformAsync } from '@babel/core'
import { defineConfig, type Plugin } from 'vite'

import { createPdfPrinterPlugin } from './pdfPrinterPlugin.mts'

// Libraries ship their browser code in .web files.
const EXTENSIONS = ['.web.mjs', '.web.js', '.web.ts', '.web.tsx', '.mjs', '.js', '.ts', '.tsx', '.json']
const MODULE_TYPES = { '.js': 'jsx' } as const

function createWorkletsPlugin(): Plugin {
  return {
    name: 'worklets',
    transform: {
      filter: { id: { include: /\.[jt]sx?$/, exclude: /\.vite\// }, code: /['"]worklet['"]|react-native-reanimated/ },
      async handler(code, id) {
        const result = await transformAsync(code, {
          filename: id,
          babelrc: false,
          configFile: false,
          parserOpts: { plugins: ['jsx', 'typescript'] },
          plugins: [['react-native-worklets/plugin', { omitNativeOnlyData: true }]],
        })
        return result?.code
      },
    },
  }
}

export default defineConfig(({ mode }) => {
  const define = { global: 'globalThis', 'process.env': '{}', __DEV__: String(mode === 'development') }
  return {
    clearScreen: false,
    define: { ...define, 'import.meta.env.API_URL': JSON.stringify(`http://127.0.0.1:${process.env.PORT ?? 8000}`) },
    plugins: [createWorkletsPlugin(), createPdfPrinterPlugin()],
    oxc: { jsx: { runtime: 'automatic' } },
    resolve: {
      extensions: EXTENSIONS,
      alias: [
        { find: /^react-native$/, replacement: 'react-native-web' },
        { find: /^@\//, replacement: fileURLToPath(new URL('../../src/', import.meta.url)) },
      ],
    },
    optimizeDeps: {
      rolldownOptions: {
        resolve: { extensions: EXTENSIONS },
        moduleTypes: MODULE_TYPES,
        transform: { define },
        plugins: [createWorkletsPlugin()],
      },
    },
    build: {
      outDir: '../../build/preview',
      emptyOutDir: true,
      minify: false,
      reportCompressedSize: false,
      chunkSizeWarningLimit: Infinity,
      rolldownOptions: { moduleTypes: MODULE_TYPES },
    },
    server: { host: '127.0.0.1', port: Number(process.env.PREVIEW_PORT ?? 5173), strictPort: true },
  }
})
