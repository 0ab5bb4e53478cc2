import { buildSchedule } from '../../../dev/fixture-server/builders/medicine'
import { cases, defaultSchedule } from '../../../server/tests/medicines/expansion_cases.json'
import { findNextDueTime, listDueTimes } from './expansion'

it.each(cases)('$name', ({ schedule, start, end, expected }) => {
  const dueTimes = listDueTimes(
    { ...defaultSchedule, ...schedule },
    { startMs: Date.parse(start), endMs: Date.parse(end) },
  )

  expect(dueTimes).toEqual(expected.map(Date.parse))
})

it('finds the first dose of a weekly course that starts months ahead', () => {
  const schedule = buildSchedule({ startDate: '2027-06-01', weekdays: [1] })

  expect(findNextDueTime([schedule], Date.parse('2027-01-11'))).toBe(Date.parse('2027-06-07T20:00+05:30'))
})

it('finds no dose after endDate', () => {
  expect(findNextDueTime([buildSchedule({ endDate: '2027-01-11' })], Date.parse('2027-01-12'))).toBeNull()
})
