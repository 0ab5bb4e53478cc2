import { formatRupees } from './formatNumber'
import { formatDay, formatTime } from './formatTime'

it.each([
  [12_450_000, '₹1,24,500'],
  [149_950, '₹1,499.50'],
])('formats %d paise as %s', (amountPaise, expected) => {
  expect(formatRupees(amountPaise)).toBe(expected)
})

it('formats a time in IST', () => {
  expect(formatTime('2027-01-11T15:00:00Z')).toBe('8:30 pm')
})

it.each([
  ['2027-01-11T18:29:00Z', 'Today'],
  ['2027-01-11T18:30:00Z', 'Tomorrow'],
  ['2027-01-10', 'Yesterday'],
  ['2027-01-16', 'Sat, 16 Jan'],
  ['2026-12-25', '25 Dec 2026'],
])('names the IST day of %s as %s', (time, expected) => {
  expect(formatDay(time, new Date('2027-01-11T03:30:00Z'))).toBe(expected)
})
