import { Appearance } from 'react-native'

import { applyAppearance } from './applyAppearance'

it.each([
  ['dark', 'dark'],
  ['system', 'unspecified'],
])('translates the appearance %s to the color scheme %s', (appearance, expectedScheme) => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme')

  applyAppearance(appearance)

  expect(setColorScheme).toHaveBeenLastCalledWith(expectedScheme)
})
