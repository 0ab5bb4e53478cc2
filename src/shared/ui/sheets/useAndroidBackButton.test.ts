import { renderHook } from '@testing-library/react-native'
import { BackHandler, Platform } from 'react-native'

import { useAndroidBackButton } from './useAndroidBackButton'

const addEventListener = jest.spyOn(BackHandler, 'addEventListener')

function pressBackButton() {
  const [, newestListener] = addEventListener.mock.lastCall
  newestListener()
}

beforeAll(() => {
  jest.replaceProperty(Platform, 'OS', 'android')
})

it('closes an open sheet although the screen under it has rendered again', () => {
  const closeSheet = jest.fn()
  const screenHook = renderHook(useAndroidBackButton, { initialProps: jest.fn() })
  renderHook(useAndroidBackButton, { initialProps: closeSheet })
  screenHook.rerender(jest.fn())

  pressBackButton()

  expect(closeSheet).toHaveBeenCalledTimes(1)
})

it('calls the callback of the latest render', () => {
  const latestCallback = jest.fn()
  renderHook(useAndroidBackButton, { initialProps: jest.fn() }).rerender(latestCallback)

  pressBackButton()

  expect(latestCallback).toHaveBeenCalledTimes(1)
})
