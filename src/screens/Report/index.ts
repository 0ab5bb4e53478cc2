export * from './ReportScreen'
