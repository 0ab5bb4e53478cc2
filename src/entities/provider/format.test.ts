import { formatOpenWeekdays } from './format'

it.each([
  [[1, 2, 3, 4, 5, 6, 7], 'Every day'],
  [[1, 2, 3, 4, 5, 6], 'Mon to Sat'],
  [[1, 3, 5], 'Mon, Wed, Fri'],
  [[6, 7], 'Sat, Sun'],
])('describes the weekdays %j as "%s"', (weekdays, expected) => {
  expect(formatOpenWeekdays(weekdays)).toBe(expected)
})
