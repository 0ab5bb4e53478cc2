import Crown from 'lucide-react-native/icons/crown'
import Medal from 'lucide-react-native/icons/medal'
import Sprout from 'lucide-react-native/icons/sprout'
import Star from 'lucide-react-native/icons/star'
import Trophy from 'lucide-react-native/icons/trophy'

import { radius, useTheme } from '@/shared/theme'
import { Column, Icon, type IconComponent } from '@/shared/ui'

import type { Tier } from './queries'

const TIER_ICONS: Record<Tier, IconComponent> = {
  Starter: Sprout,
  Active: Medal,
  Achiever: Star,
  Champion: Trophy,
  Legend: Crown,
}

interface TierMedalProps {
  tier: Tier
  diameter: number
  isReached?: boolean
}

export function TierMedal({ tier, diameter, isReached = true }: TierMedalProps) {
  const { colors } = useTheme()
  const backgroundColor = isReached ? colors.gold : colors.divider

  return (
    <Column
      align="center"
      justify="center"
      style={{ width: diameter, height: diameter, borderRadius: radius.pill, backgroundColor }}
    >
      <Icon icon={TIER_ICONS[tier]} color={isReached ? 'onMedal' : 'secondaryText'} size={diameter / 2} />
    </Column>
  )
}
