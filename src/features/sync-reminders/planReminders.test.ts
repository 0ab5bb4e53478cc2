import fc from 'fast-check'

import { buildMedicine } from '../../../dev/fixture-server/builders/medicine'
import { planReminders } from './planReminders'

const MEMBER_IDS = ['self', 'parent', 'child']

const timeArbitrary = fc.integer({ min: -10, max: 60 }).map(hour => hour * 3_600_000)
const memberIdArbitrary = fc.constantFrom(...MEMBER_IDS)
const inputFields = {
  unloggedDoses: fc.array(
    fc.record({ medicine: memberIdArbitrary.map(memberId => buildMedicine({ memberId })), dueAtMs: timeArbitrary }),
    { maxLength: 150, size: 'max' },
  ),
  laterDueAtMs: fc.constantFrom(null, 20 * 86_400_000),
  snoozes: fc.array(fc.record({ memberId: memberIdArbitrary, dueAtMs: timeArbitrary, untilMs: timeArbitrary })),
  fastingPeriods: fc.uniqueArray(fc.record({ bookingId: fc.uuid(), startMs: timeArbitrary }), {
    selector: period => period.bookingId,
  }),
  mutedMemberIds: fc.subarray(MEMBER_IDS),
  maxReminderCount: fc.integer({ min: 1, max: 56 }),
  nowMs: fc.constant(0),
}
const inputArbitrary = fc.record(inputFields)
const dosesOnlyInputArbitrary = fc.record({ ...inputFields, snoozes: fc.constant([]), fastingPeriods: fc.constant([]) })

function assertProperty(arbitrary, checkPlan) {
  fc.assert(
    fc.property(arbitrary, input => checkPlan(planReminders(input).upcoming, input)),
    { seed: 20270111, numRuns: 300 },
  )
}

function listOmittedDoses(upcoming, { unloggedDoses, mutedMemberIds, nowMs }) {
  const plannedDoses = upcoming.flatMap(reminder => reminder.doses ?? [])
  return unloggedDoses.filter(
    dose => dose.dueAtMs > nowMs && !mutedMemberIds.includes(dose.medicine.memberId) && !plannedDoses.includes(dose),
  )
}

it('never plans more than the budget and one renewal', () => {
  assertProperty(inputArbitrary, (upcoming, { maxReminderCount }) => {
    expect(upcoming.length).toBeLessThanOrEqual(maxReminderCount + 1)
  })
})

it('never plans an id twice', () => {
  assertProperty(inputArbitrary, upcoming => {
    expect(new Set(upcoming.map(({ id }) => id)).size).toBe(upcoming.length)
  })
})

it('never plans a reminder in the past', () => {
  assertProperty(inputArbitrary, (upcoming, { nowMs }) => {
    expect(upcoming.filter(({ fireAtMs }) => fireAtMs <= nowMs)).toEqual([])
  })
})

it('omits a dose only when the budget is full of doses at least as soon', () => {
  assertProperty(dosesOnlyInputArbitrary, (upcoming, input) => {
    for (const dose of listOmittedDoses(upcoming, input)) {
      const soonerReminders = upcoming.filter(({ kind, fireAtMs }) => kind === 'dose' && fireAtMs <= dose.dueAtMs)
      expect(soonerReminders).toHaveLength(input.maxReminderCount)
    }
  })
})

it('adds a renewal exactly when a dose lies beyond the plan', () => {
  assertProperty(dosesOnlyInputArbitrary, (upcoming, input) => {
    const hasLaterDose = input.laterDueAtMs !== null || listOmittedDoses(upcoming, input).length > 0
    expect(upcoming.some(({ kind }) => kind === 'renewal')).toBe(hasLaterDose)
  })
})
