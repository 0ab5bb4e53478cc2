import { useQueries } from '@tanstack/react-query'
import { useStore } from 'zustand'

import { i18n } from '@/shared/i18n'
import { createPersistedStore, type PersistedStore, useServices } from '@/shared/services'
import { showToast } from '@/shared/ui'

import { getPackageQueryOptions, type LabPackage } from './queries'

interface CartState {
  packages: LabPackage[]
  /** Names typed by the user, which staff price. */
  customTests: string[]
  /** The text in the test name field, or null while that field is closed. */
  customTestDraft: string | null
  prescriptionFileId: string | null
}

declare module '@/shared/services' {
  interface Stores {
    cart: PersistedStore<CartState>
  }
}

/** The server's limit for packages, and separately for custom tests. */
export const MAX_CART_ITEMS = 20
export const MAX_TEST_NAME_LENGTH = 80

const EMPTY_CART: CartState = { packages: [], customTests: [], customTestDraft: null, prescriptionFileId: null }

interface CartStateV1 extends Omit<CartState, 'packages'> {
  packages: (Omit<LabPackage, 'testCount'> & { tests: string[] })[]
}

function migrateCart({ packages, ...state }: CartStateV1): CartState {
  return {
    ...state,
    packages: packages.map(({ tests, ...labPackage }) => ({ ...labPackage, testCount: tests.length })),
  }
}

export function createCartStore() {
  return createPersistedStore<CartState>({ name: 'cart', version: 2, migrate: migrateCart, initialState: EMPTY_CART })
}

/** Returns `names` with `text` added, unless it is blank or already there in any case. */
export function appendTestName(names: string[], text: string): string[] {
  const newName = text.trim().replace(/\s+/g, ' ').slice(0, MAX_TEST_NAME_LENGTH)
  const isListed = names.some(name => name.toLowerCase() === newName.toLowerCase())
  return newName === '' || isListed ? names : [...names, newName]
}

export function useCart() {
  const store = useServices().stores.cart
  const state = useStore(store)
  const { packages, customTests, prescriptionFileId } = state
  const listOtherPackages = (packageId: string) => store.getState().packages.filter(({ id }) => id !== packageId)

  function setItems<Key extends 'packages' | 'customTests'>(key: Key, items: CartState[Key]) {
    if (items.length > MAX_CART_ITEMS) {
      showToast(i18n.t('catalog.cartFull', { limit: MAX_CART_ITEMS }))
    } else {
      store.setState({ [key]: items })
    }
  }

  return {
    ...state,
    itemCount: packages.length + customTests.length + (prescriptionFileId === null ? 0 : 1),
    hasPackage: (packageId: string) => packages.some(({ id }) => id === packageId),
    addPackage: (labPackage: LabPackage) => setItems('packages', [...listOtherPackages(labPackage.id), labPackage]),
    removePackage: (packageId: string) => store.setState({ packages: listOtherPackages(packageId) }),
    addCustomTest: (text: string) => setItems('customTests', appendTestName(customTests, text)),
    removeCustomTest: (name: string) => store.setState({ customTests: customTests.filter(other => other !== name) }),
    setCustomTestDraft: (customTestDraft: string | null) => store.setState({ customTestDraft }),
    setPrescription: (fileId: string | null) => store.setState({ prescriptionFileId: fileId }),
    resetCart: (contents: Partial<CartState> = {}) => store.setState({ ...EMPTY_CART, ...contents }),
  }
}

/** Returns the cart's packages at their current prices. The stored copies serve until those load, and offline. */
export function useCartPackages(): LabPackage[] {
  const { api } = useServices()
  const { packages } = useCart()
  const packageQueries = useQueries({ queries: packages.map(({ id }) => getPackageQueryOptions(api, id)) })
  return packages.map((storedPackage, index) => packageQueries[index]?.data ?? storedPackage)
}
