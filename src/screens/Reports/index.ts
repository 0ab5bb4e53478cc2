export * from './ReportsScreen'
