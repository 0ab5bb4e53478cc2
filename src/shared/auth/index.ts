export { type AuthSession, createAuthSession } from './createAuthSession'
export { useAuthStatus } from './useAuthStatus'
