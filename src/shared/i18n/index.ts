export * from './getErrorMessage'
export * from './i18n'
