export * from './CodeInput'
export * from './mutations'
export * from './PhoneForm'
