import { formatQuantity, parseQuantity } from './quantity'

it.each(['.5', '0,5', '1/2', '½', ' 0.50 ', '१/२'])('parses %p as a half', text => {
  expect(parseQuantity(text)).toBe(0.5)
})

it.each([
  ['1½', 1.5],
  ['1 1/2', 1.5],
  ['14', 14],
  ['1,000', 1000],
  ['1,00,000', 100_000],
])('parses %p as %p', (text, expected) => {
  expect(parseQuantity(text)).toBe(expected)
})

it.each(['', '-1', 'abc', '1/0', '11/2', '1-0-1', '1e3', '0.125', '0,500'])('does not parse %p', text => {
  expect(parseQuantity(text)).toBeNull()
})

it.each([
  [0.5, 'tablet', '½ tablet'],
  [1.5, 'tablet', '1½ tablets'],
  [0, 'tablet', '0 tablets'],
  [2.5, 'ml', '2.5 ml'],
  [14, 'unit', '14 units'],
])('formats %p %s as %p', (quantity, unit, expected) => {
  expect(formatQuantity(quantity, unit)).toBe(expected)
})
