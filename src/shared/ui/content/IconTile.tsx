import { radius, type Tone, useTheme } from '@/shared/theme'

import { Column } from '../primitives/Flex'
import { Icon, type IconComponent } from '../primitives/Icon'

const TILE_SIZES = { small: 36, medium: 44, shortcut: 52, large: 64 }

export interface IconAppearance {
  icon: IconComponent
  tone: Tone
}

export function IconTile({ icon, tone, size = 'medium' }: IconAppearance & { size?: keyof typeof TILE_SIZES }) {
  const { tints } = useTheme()
  const side = TILE_SIZES[size]

  return (
    <Column
      align="center"
      justify="center"
      style={{ width: side, height: side, borderRadius: radius.control, backgroundColor: tints[tone] }}
    >
      <Icon icon={icon} color={tone} size={side / 2} />
    </Column>
  )
}
