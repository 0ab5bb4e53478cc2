import AsyncStorage from '@react-native-async-storage/async-storage'
import { configure } from '@testing-library/react-native'
import { setUpTests } from 'react-native-reanimated'

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
)
jest.mock('@gorhom/bottom-sheet', () => require('@gorhom/bottom-sheet/mock'))
jest.mock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'))
jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default)

setUpTests()
// In fake milliseconds: long enough for a query's one retry.
configure({ asyncUtilTimeout: 5000 })

beforeEach(async () => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] })
  await AsyncStorage.clear()
})

afterEach(() => {
  jest.clearAllTimers()
})
