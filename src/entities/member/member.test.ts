import { buildMember } from '../../../dev/fixture-server/builders/account'
import { addShortNames } from './member'

function listShortNames(...fullNames) {
  return addShortNames(fullNames.map(name => buildMember({ name }))).map(member => member.shortName)
}

it.each([
  ['Asha Kulkarni', 'Asha'],
  ['K Lakshmi', 'Lakshmi'],
  ['Dr. R. K. Sharma', 'Sharma'],
])('shortens %s to %s', (fullName, expected) => {
  expect(listShortNames(fullName)).toEqual([expected])
})

it('keeps the full names of members who share a first name', () => {
  const shortNames = listShortNames('Mohammed Imran', 'mohammed Irfan', 'Farah Khan')

  expect(shortNames).toEqual(['Mohammed Imran', 'mohammed Irfan', 'Farah'])
})
