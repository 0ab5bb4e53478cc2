import AsyncStorage from '@react-native-async-storage/async-storage'

import { createCartStore } from './cart'

it('opens a cart that was stored as version 1', async () => {
  const state = { packages: [{ id: 'package-1', tests: ['T3', 'T4'] }], customTests: ['Serum ferritin'] }
  await AsyncStorage.setItem('kushal.cart', JSON.stringify({ version: 1, state }))
  const store = createCartStore()

  await store.persist.rehydrate()

  expect(store.getState()).toMatchObject({ ...state, packages: [{ id: 'package-1', testCount: 2 }] })
})
