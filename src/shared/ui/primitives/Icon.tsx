import type { LucideIcon } from 'lucide-react-native'
import { View } from 'react-native'

import { type ColorName, useTheme } from '@/shared/theme'

export type IconComponent = LucideIcon

interface IconProps {
  icon: IconComponent
  color?: ColorName
  size?: number
}

export function Icon({ icon: Glyph, color = 'text', size = 20 }: IconProps) {
  const { colors } = useTheme()

  return (
    <View aria-hidden>
      <Glyph color={colors[color]} size={size} />
    </View>
  )
}
