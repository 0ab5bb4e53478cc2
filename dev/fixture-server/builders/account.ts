import type { Schemas } from '@/shared/api'

/** Monday, 9 am IST. Every fixture's times are relative to it. */
export const FIXTURE_NOW = '2027-01-11T03:30:00Z'

export function buildMember(overrides: Partial<Schemas['MemberResponse']> = {}): Schemas['MemberResponse'] {
  return {
    id: 'member-self',
    name: 'Asha Kulkarni',
    dob: '1984-03-14',
    sex: 'female',
    relation: 'self',
    isSelf: true,
    pharmacyId: null,
    ...overrides,
  }
}

export function buildParent(overrides: Partial<Schemas['MemberResponse']> = {}): Schemas['MemberResponse'] {
  return buildMember({
    id: 'member-parent',
    name: 'Madhav Deshpande',
    dob: '1954-08-02',
    sex: 'male',
    relation: 'parent',
    isSelf: false,
    ...overrides,
  })
}

export function buildAccount(overrides: Partial<Schemas['AccountResponse']> = {}): Schemas['AccountResponse'] {
  const { id: memberId, name, dob, sex } = buildMember()
  return {
    id: 'user-1',
    phone: '+919876543210',
    createdAt: '2026-09-01T00:00:00Z',
    profile: { memberId, name, dob, sex, city: 'Pune', pincode: '411038' },
    ...overrides,
  }
}

export function buildAddress(overrides: Partial<Schemas['AddressResponse']> = {}): Schemas['AddressResponse'] {
  return {
    id: 'address-home',
    label: 'Home',
    line: '14 Mayur Colony',
    pincode: '411038',
    contactPhone: '+919876543210',
    lat: null,
    lng: null,
    ...overrides,
  }
}
