import { buildReading } from '../../../dev/fixture-server/builders/health'
import { buildPage } from '../../../dev/fixture-server/createFixtureApp'
import { groupReadings } from './groupReadings'

function groupPages(...timesByPage) {
  return groupReadings({ pages: timesByPage.map(times => buildPage(times.map(at => buildReading({ at })))) })
}

it('starts a group at IST midnight', () => {
  const groups = groupPages(['2027-01-11T02:00:00Z', '2027-01-10T18:30:00Z', '2027-01-10T18:29:00Z'])

  expect(groups.map(({ day, readings }) => [day, readings.length])).toEqual([
    ['2027-01-11', 2],
    ['2027-01-10', 1],
  ])
})

it('marks only the first group of a day that spans two pages', () => {
  const groups = groupPages(['2027-01-11T02:00:00Z'], ['2027-01-11T01:00:00Z'])

  expect(groups.map(group => group.isFirstOfDay)).toEqual([true, false])
})
