import FlaskConical from 'lucide-react-native/icons/flask-conical'
import Hospital from 'lucide-react-native/icons/hospital'
import PersonStanding from 'lucide-react-native/icons/person-standing'
import Stethoscope from 'lucide-react-native/icons/stethoscope'
import Store from 'lucide-react-native/icons/store'

import type { IconAppearance } from '@/shared/ui'

import type { ProviderType } from './queries'

export const PROVIDER_APPEARANCES: Record<ProviderType, IconAppearance> = {
  doctor: { icon: Stethoscope, tone: 'rose' },
  physio: { icon: PersonStanding, tone: 'violet' },
  chemist: { icon: Store, tone: 'amber' },
  clinic: { icon: Hospital, tone: 'blue' },
  lab: { icon: FlaskConical, tone: 'teal' },
}
