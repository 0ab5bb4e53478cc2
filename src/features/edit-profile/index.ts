export * from './ProfileForm'
