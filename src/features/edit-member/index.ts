export * from './DeleteMemberButton'
export * from './MemberForm'
