import type { Schemas } from '@/shared/api'

import { buildMember, FIXTURE_NOW } from './account'

export function buildSchedule(overrides: Partial<Schemas['ScheduleResponse']> = {}): Schemas['ScheduleResponse'] {
  return {
    id: 'schedule-1',
    revision: 1,
    dose: 1,
    unit: 'tablet',
    times: ['20:00'],
    weekdays: [1, 2, 3, 4, 5, 6, 7],
    startDate: '2027-01-11',
    endDate: null,
    foodTiming: 'any',
    effectiveFrom: '2027-01-01T00:00:00Z',
    effectiveUntil: null,
    ...overrides,
  }
}

export function buildMedicine(overrides: Partial<Schemas['MedicineResponse']> = {}): Schemas['MedicineResponse'] {
  return {
    id: 'medicine-1',
    memberId: buildMember().id,
    name: 'Telma 40',
    strength: null,
    form: 'tablet',
    unit: 'tablet',
    pillsLeft: 20,
    pharmacyId: null,
    active: true,
    revision: 1,
    refillThreshold: 5,
    schedules: [buildSchedule()],
    recentLogs: [],
    ...overrides,
  }
}

export function buildDoseLog(overrides: Partial<Schemas['DoseLogResponse']> = {}): Schemas['DoseLogResponse'] {
  return {
    medicineId: 'medicine-1',
    scheduleId: 'schedule-1',
    dueAt: FIXTURE_NOW,
    dose: 1,
    unit: 'tablet',
    foodTiming: 'any',
    status: 'taken',
    at: FIXTURE_NOW,
    subtractedStock: 0,
    ...overrides,
  }
}

export function buildRefillOrder(overrides: Partial<Schemas['RefillResponse']> = {}): Schemas['RefillResponse'] {
  return {
    id: 'refill-1',
    code: 'R-100001',
    medicineId: 'medicine-1',
    pharmacyId: 'chemist-1',
    pharmacy: { id: 'chemist-1', name: 'Om Sai Medical', address: '2 Paud Road, Pune', phone: '+919876510001' },
    qty: 30,
    unit: 'tablet',
    state: 'sent',
    isDeclined: false,
    createdAt: FIXTURE_NOW,
    acceptedAt: null,
    readyAt: null,
    closedAt: null,
    ...overrides,
  }
}
