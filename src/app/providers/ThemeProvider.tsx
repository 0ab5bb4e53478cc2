import type { ReactNode } from 'react'
import { StatusBar, useColorScheme } from 'react-native'

import { usePreferences } from '@/shared/preferences'
import { darkTheme, lightTheme, ThemeContext } from '@/shared/theme'

export function ThemeProvider({ children }: { children: ReactNode }) {
  const systemScheme = useColorScheme()
  const { appearance } = usePreferences()
  const isDark = (appearance === 'system' ? systemScheme : appearance) === 'dark'

  return (
    <ThemeContext value={isDark ? darkTheme : lightTheme}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      {children}
    </ThemeContext>
  )
}
