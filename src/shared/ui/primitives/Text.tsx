import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native'

import { type ColorName, fontFamily, type FontWeight, type TextVariant, typography, useTheme } from '@/shared/theme'

interface TextProps extends NativeTextProps {
  variant?: TextVariant
  color?: ColorName
  weight?: FontWeight
  align?: 'center' | 'right'
}

export function Text({ variant = 'body', color = 'text', weight, align, style, ...props }: TextProps) {
  const { colors } = useTheme()
  // flexShrink lets text wrap inside a row; React Native's default of 0 would push it off the screen.
  const baseStyle = { ...typography[variant], color: colors[color], textAlign: align, flexShrink: 1 }

  return <NativeText {...props} style={[baseStyle, weight && { fontFamily: fontFamily[weight] }, style]} />
}
