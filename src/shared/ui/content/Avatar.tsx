import { sumBy } from '@/shared/lib'
import { radius, type Tone, useTheme } from '@/shared/theme'

import { Column } from '../primitives/Flex'
import { Text } from '../primitives/Text'

const AVATAR_TONES: Tone[] = ['blue', 'rose', 'violet', 'teal', 'amber']

const AVATAR_SIZES = {
  small: { diameter: 28, textVariant: 'caption' },
  medium: { diameter: 44, textVariant: 'label' },
  large: { diameter: 56, textVariant: 'heading' },
} as const

export interface AvatarProps {
  name: string
  size?: keyof typeof AVATAR_SIZES
  /** Defaults to a tone derived from `name`. */
  tone?: Tone
}

function deriveTone(name: string): Tone {
  return AVATAR_TONES[sumBy([...name], character => character.charCodeAt(0)) % AVATAR_TONES.length] ?? 'blue'
}

export function Avatar({ name, size = 'medium', tone = deriveTone(name) }: AvatarProps) {
  const { tints } = useTheme()
  const { diameter, textVariant } = AVATAR_SIZES[size]
  const [initial = ''] = name

  return (
    <Column
      aria-hidden
      align="center"
      justify="center"
      style={{ width: diameter, height: diameter, borderRadius: radius.pill, backgroundColor: tints[tone] }}
    >
      <Text variant={textVariant} weight="bold" color={tone} allowFontScaling={false}>
        {initial.toUpperCase()}
      </Text>
    </Column>
  )
}
