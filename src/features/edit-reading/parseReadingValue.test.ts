import { parseReadingValue } from './parseReadingValue'

it.each([
  [' 8000 ', 8000],
  ['8,000', 8000],
  ['8 000', 8000],
  ['1,24,500', 124_500],
  ['72.5', 72.5],
  ['72,5', 72.5],
  ['72.', 72],
  ['१२२', 122],
])('parses %j as %d', (text, expected) => {
  expect(parseReadingValue(text)).toBe(expected)
})

it.each(['', 'abc', '-5', '1e3', '120/80', '7.2.5', '120 80'])('returns NaN for %j', text => {
  expect(parseReadingValue(text)).toBeNaN()
})
