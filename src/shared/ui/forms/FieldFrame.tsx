import type { ReactNode } from 'react'
import { View } from 'react-native'

import { type ColorName, createStylesHook, radius, spacing, useTheme } from '@/shared/theme'

import { Column } from '../primitives/Flex'
import { Text } from '../primitives/Text'

export function FieldError({ message }: { message: string | undefined }) {
  if (message === undefined) {
    return null
  }
  return (
    <Text role="alert" variant="caption" color="red">
      {message}
    </Text>
  )
}

interface FieldFrameProps {
  highlightColor?: ColorName
  error?: string
  children: ReactNode
}

export function FieldFrame({ highlightColor, error, children }: FieldFrameProps) {
  const styles = useStyles()
  const { colors } = useTheme()
  const color = error === undefined ? highlightColor : 'red'

  return (
    <Column gap="xs">
      <View style={[styles.frame, color && { borderColor: colors[color], boxShadow: `0 0 0 1px ${colors[color]}` }]}>
        {children}
      </View>
      <FieldError message={error} />
    </Column>
  )
}

const useStyles = createStylesHook(({ colors }) => ({
  frame: { borderWidth: 1, borderColor: colors.outline, borderRadius: radius.control, backgroundColor: colors.card },
}))

export const fieldContentStyle = {
  justifyContent: 'center',
  minHeight: 56,
  paddingHorizontal: 14,
  paddingVertical: spacing.sm,
} as const
