import Droplet from 'lucide-react-native/icons/droplet'
import Hand from 'lucide-react-native/icons/hand'
import Milk from 'lucide-react-native/icons/milk'
import MoonStar from 'lucide-react-native/icons/moon-star'
import Package from 'lucide-react-native/icons/package'
import Pill from 'lucide-react-native/icons/pill'
import PillBottle from 'lucide-react-native/icons/pill-bottle'
import Sun from 'lucide-react-native/icons/sun'
import Sunrise from 'lucide-react-native/icons/sunrise'
import Sunset from 'lucide-react-native/icons/sunset'
import Syringe from 'lucide-react-native/icons/syringe'
import Tablets from 'lucide-react-native/icons/tablets'
import Wind from 'lucide-react-native/icons/wind'

import { getDayPeriod, sumBy } from '@/shared/lib'
import type { Tone } from '@/shared/theme'
import type { IconAppearance } from '@/shared/ui'

import type { Medicine, MedicineForm } from './medicine'
import { parseClockTime } from './time'

export const FORM_APPEARANCES: Record<MedicineForm, IconAppearance> = {
  tablet: { icon: Tablets, tone: 'violet' },
  capsule: { icon: Pill, tone: 'amber' },
  syrup: { icon: Milk, tone: 'rose' },
  injection: { icon: Syringe, tone: 'blue' },
  drops: { icon: Droplet, tone: 'teal' },
  inhaler: { icon: Wind, tone: 'blue' },
  cream: { icon: Hand, tone: 'rose' },
  powder: { icon: Package, tone: 'amber' },
  other: { icon: PillBottle, tone: 'green' },
}

const DAY_PERIOD_APPEARANCES: Record<ReturnType<typeof getDayPeriod>, IconAppearance> = {
  earlyMorning: { icon: MoonStar, tone: 'violet' },
  morning: { icon: Sunrise, tone: 'amber' },
  afternoon: { icon: Sun, tone: 'blue' },
  evening: { icon: Sunset, tone: 'rose' },
  night: { icon: MoonStar, tone: 'violet' },
}

const MEDICINE_TONES: Tone[] = ['violet', 'rose', 'blue', 'amber', 'teal']

/** The tone follows from the name, so that a list of tablets is not one color. */
export function getMedicineAppearance({ name, form }: Pick<Medicine, 'name' | 'form'>): IconAppearance {
  const checksum = sumBy([...name.trim()], character => character.charCodeAt(0))
  return { icon: FORM_APPEARANCES[form].icon, tone: MEDICINE_TONES[checksum % MEDICINE_TONES.length] ?? 'violet' }
}

export function getTimeAppearance(clockTime: string): IconAppearance {
  return DAY_PERIOD_APPEARANCES[getDayPeriod(parseClockTime(clockTime))]
}
