export * from './DeleteAccountSheet'
