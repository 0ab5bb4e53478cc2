export * from './FileFallback'
export * from './queries'
