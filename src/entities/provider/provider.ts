import FlaskConical from 'lucide-react-native/icons/flask-conical'
import Hospital from 'lucide-react-native/icons/hospital'
import PersonStanding from 'lucide-react-native/icons/person-standing'
import Stethoscope from 'lucide-react-native/icons/stethoscope'
import Store from 'lucide-react-native/icons/store'

import { i18n } from '@/shared/i18n'
import type { IconAppearance } from '@/shared/ui'

import type { Provider, ProviderType } from './queries'

export const PROVIDER_APPEARANCES: Record<ProviderType, IconAppearance> = {
  doctor: { icon: Stethoscope, tone: 'rose' },
  physio: { icon: PersonStanding, tone: 'violet' },
  clinic: { icon: Hospital, tone: 'blue' },
  lab: { icon: FlaskConical, tone: 'teal' },
  chemist: { icon: Store, tone: 'amber' },
}

/** "Doctor · Cardiology" */
export function describeProvider({ type, specialty }: Provider): string {
  const typeName = i18n.t(`nearby.types.${type}`)
  return specialty === null ? typeName : `${typeName} · ${specialty}`
}

/** "1.2 km" */
export function formatDistance(distanceKm: number): string {
  return i18n.t('nearby.distance', { km: distanceKm.toFixed(1) })
}
