export * from './MemberPharmacyForm'
