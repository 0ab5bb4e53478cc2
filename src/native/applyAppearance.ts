import { Appearance } from 'react-native'

import type { APPEARANCES } from '@/shared/preferences'

/** Makes the keyboard, the share sheet and other system views follow a theme that the user chose in Settings. */
export function applyAppearance(appearance: (typeof APPEARANCES)[number]): void {
  Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance)
}
