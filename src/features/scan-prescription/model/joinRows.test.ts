import { joinRows } from './joinRows'

function buildFragment(text, x, y, slope) {
  return { text, start: { x, y: y + slope * x }, end: { x: x + 150, y: y + slope * (x + 150) }, height: 20 }
}

it.each([0, 0.08, -0.08])('joins the columns of a table photographed at slope %d', slope => {
  const fragments = [
    buildFragment('1-0-1', 600, 102, slope),
    buildFragment('0-0-1', 600, 138, slope),
    buildFragment('Tab Rosuvas 10', 40, 140, slope),
    buildFragment('Tab Glycomet 500', 40, 100, slope),
  ]

  expect(joinRows(fragments)).toEqual(['Tab Glycomet 500 1-0-1', 'Tab Rosuvas 10 0-0-1'])
})
