export * from './SignOutSheet'
