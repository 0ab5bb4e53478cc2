export { MemberFormScreen } from './MemberFormScreen'
