export type AccountRoutes = {
  SignIn: undefined
  CodeEntry: { phone: string; resendAtMs: number }
  ProfileSetup: undefined
  ProfileEdit: undefined
  Settings: undefined
  Privacy: undefined
  Family: undefined
  MemberForm: { memberId?: string; returnTo?: 'Booking' } | undefined
  Addresses: undefined
  AddressForm: { addressId?: string; returnTo?: 'Booking' } | undefined
}
