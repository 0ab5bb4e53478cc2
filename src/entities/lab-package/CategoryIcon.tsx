import Activity from 'lucide-react-native/icons/activity'
import Bean from 'lucide-react-native/icons/bean'
import Bone from 'lucide-react-native/icons/bone'
import Dna from 'lucide-react-native/icons/dna'
import Droplet from 'lucide-react-native/icons/droplet'
import Droplets from 'lucide-react-native/icons/droplets'
import FlaskConical from 'lucide-react-native/icons/flask-conical'
import Flower from 'lucide-react-native/icons/flower'
import HeartPulse from 'lucide-react-native/icons/heart-pulse'
import PersonStanding from 'lucide-react-native/icons/person-standing'
import Sun from 'lucide-react-native/icons/sun'
import TestTube from 'lucide-react-native/icons/test-tube'
import Thermometer from 'lucide-react-native/icons/thermometer'
import Venus from 'lucide-react-native/icons/venus'
import type { ComponentProps } from 'react'

import { listKeys } from '@/shared/lib'
import { type IconAppearance, IconTile } from '@/shared/ui'

import type { PackageCategory } from './queries'

const CATEGORY_APPEARANCES: Record<PackageCategory, IconAppearance> = {
  full_body: { icon: PersonStanding, tone: 'teal' },
  diabetes: { icon: Droplets, tone: 'rose' },
  thyroid: { icon: Activity, tone: 'violet' },
  heart: { icon: HeartPulse, tone: 'red' },
  vitamins: { icon: Sun, tone: 'amber' },
  infection: { icon: Thermometer, tone: 'amber' },
  blood: { icon: Droplet, tone: 'red' },
  liver: { icon: TestTube, tone: 'green' },
  kidney: { icon: Bean, tone: 'blue' },
  women: { icon: Venus, tone: 'rose' },
  hormones: { icon: Dna, tone: 'violet' },
  bones: { icon: Bone, tone: 'blue' },
  allergy: { icon: Flower, tone: 'green' },
  other: { icon: FlaskConical, tone: 'teal' },
}

export const PACKAGE_CATEGORIES = listKeys(CATEGORY_APPEARANCES)

interface CategoryIconProps extends Pick<ComponentProps<typeof IconTile>, 'size'> {
  category: PackageCategory
}

export function CategoryIcon({ category, size }: CategoryIconProps) {
  return <IconTile {...CATEGORY_APPEARANCES[category]} size={size} />
}
