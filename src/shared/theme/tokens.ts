export const spacing = { none: 0, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, xxxl: 48 } as const
export type Spacing = keyof typeof spacing

export const radius = { badge: 8, control: 12, card: 16, sheet: 24, pill: 999 } as const

export const SCREEN_MARGIN = spacing.lg
export const MIN_TOUCH_TARGET = 48

export const fontFamily = { regular: 'Roboto-Regular', medium: 'Roboto-Medium', bold: 'Roboto-Bold' } as const
export type FontWeight = keyof typeof fontFamily

export const typography = {
  display: { fontSize: 32, lineHeight: 38, fontFamily: fontFamily.bold },
  heading: { fontSize: 24, lineHeight: 30, fontFamily: fontFamily.bold },
  title: { fontSize: 18, lineHeight: 24, fontFamily: fontFamily.bold },
  label: { fontSize: 16, lineHeight: 22, fontFamily: fontFamily.medium },
  body: { fontSize: 14, lineHeight: 20, fontFamily: fontFamily.regular },
  caption: { fontSize: 12, lineHeight: 16, fontFamily: fontFamily.regular },
} as const
export type TextVariant = keyof typeof typography
