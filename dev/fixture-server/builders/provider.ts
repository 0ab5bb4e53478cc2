import type { Schemas } from '@/shared/api'

type Provider = Schemas['NearbyProviderResponse']

export function buildLocation(overrides: Partial<Schemas['LocationResponse']> = {}): Schemas['LocationResponse'] {
  return { label: 'Home', city: 'Pune', pincode: '411038', lat: 18.52, lng: 73.857, ...overrides }
}

export function buildProvider(overrides: Partial<Provider> = {}): Provider {
  return {
    id: 'provider-doctor',
    registrationNumber: 'PUN/2011/48213',
    type: 'doctor',
    name: 'Dr Neha Joshi',
    specialty: 'Cardiology',
    address: '4 Station Road, Pune',
    phone: '+919876510000',
    lat: 18.531,
    lng: 73.857,
    distanceKm: 1.2,
    feePaise: 60_000,
    rating: 4.8,
    ratingCount: 212,
    opensAt: '10:00',
    closesAt: '18:00',
    openWeekdays: [1, 2, 3, 4, 5, 6],
    verified: true,
    ...overrides,
  }
}

export function buildChemist(overrides: Partial<Provider> = {}): Provider {
  return buildProvider({
    id: 'provider-chemist',
    type: 'chemist',
    name: 'Tulsi Medical',
    specialty: null,
    feePaise: null,
    lat: 18.5,
    distanceKm: 2.2,
    ...overrides,
  })
}

export function buildAppointment(
  overrides: Partial<Schemas['AppointmentResponse']> = {},
): Schemas['AppointmentResponse'] {
  const provider = buildProvider()
  return {
    id: 'appointment-1',
    memberId: 'member-self',
    patientName: 'Asha Kulkarni',
    providerId: provider.id,
    provider,
    slotStart: '2027-01-12T05:00:00Z',
    state: 'requested',
    ...overrides,
  }
}
