import { joinRows } from './joinRows'

function rotatePoint(x, y, degrees) {
  const angle = (degrees * Math.PI) / 180
  return { x: x * Math.cos(angle) - y * Math.sin(angle), y: x * Math.sin(angle) + y * Math.cos(angle) }
}

it.each([0, 5, -5, 90, 180])('joins the columns of a table photographed at %d degrees', degrees => {
  const cells = [
    ['1-0-1', 600, 102],
    ['0-0-1', 600, 138],
    ['Tab Rosuvas 10', 40, 140],
    ['Tab Glycomet 500', 40, 100],
  ]
  const fragments = cells.map(([text, x, y]) => ({
    text,
    start: rotatePoint(x, y, degrees),
    end: rotatePoint(x + 150, y, degrees),
    height: 20,
  }))

  expect(joinRows(fragments)).toEqual(['Tab Glycomet 500 1-0-1', 'Tab Rosuvas 10 0-0-1'])
})
