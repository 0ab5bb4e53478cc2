import { View, type ViewProps, type ViewStyle } from 'react-native'

import { type Spacing, spacing } from '@/shared/theme'

interface FlexProps extends ViewProps {
  gap?: Spacing
  align?: ViewStyle['alignItems']
  justify?: ViewStyle['justifyContent']
  flex?: number
}

export function Column({ gap = 'none', align, justify, flex, style, ...props }: FlexProps) {
  return <View {...props} style={[{ gap: spacing[gap], alignItems: align, justifyContent: justify, flex }, style]} />
}

export function Row({ gap = 'sm', align = 'center', wrap, style, ...props }: FlexProps & { wrap?: boolean }) {
  const rowStyle: ViewStyle = { flexDirection: 'row', flexWrap: wrap ? 'wrap' : 'nowrap' }

  return <Column {...props} gap={gap} align={align} style={[rowStyle, style]} />
}
