export * from './MemberForm'
