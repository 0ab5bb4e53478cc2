import { useStore } from 'zustand'

import { createPersistedStore, type PersistedStore, useServices } from '@/shared/services'

import type { LabPackage } from './queries'

interface CartState {
  packages: LabPackage[]
}

declare module '@/shared/services' {
  interface Stores {
    cart: PersistedStore<CartState>
  }
}

export function createCartStore() {
  return createPersistedStore<CartState>({ name: 'cart', version: 1, initialState: { packages: [] } })
}

export function useCart() {
  const store = useServices().stores.cart
  const packages = useStore(store, state => state.packages)
  const listOtherPackages = (packageId: string) => store.getState().packages.filter(({ id }) => id !== packageId)

  return {
    packages,
    hasPackage: (packageId: string) => packages.some(({ id }) => id === packageId),
    addPackage: (labPackage: LabPackage) =>
      store.setState({ packages: [...listOtherPackages(labPackage.id), labPackage] }),
    removePackage: (packageId: string) => store.setState({ packages: listOtherPackages(packageId) }),
    replacePackages: (newPackages: LabPackage[]) => store.setState({ packages: newPackages }),
  }
}
