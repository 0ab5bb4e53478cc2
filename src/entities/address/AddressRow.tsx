import MapPin from 'lucide-react-native/icons/map-pin'
import type { ReactNode } from 'react'

import { IconTile, ListRow } from '@/shared/ui'

import type { Address } from './queries'

export function formatAddress({ line, pincode }: Address): string {
  return `${line}, ${pincode}`
}

export function AddressIcon() {
  return <IconTile icon={MapPin} tone="blue" />
}

interface AddressRowProps {
  address: Address
  action?: ReactNode
  onPress?(): void
}

export function AddressRow({ address, ...rowProps }: AddressRowProps) {
  return <ListRow {...rowProps} title={address.label} subtitle={formatAddress(address)} leading={<AddressIcon />} />
}
