import { createContext, useContext } from 'react'
import { StyleSheet } from 'react-native'

import { darkTheme, lightTheme, type Theme } from './themes'

export const ThemeContext = createContext<Theme>(lightTheme)

export function useTheme(): Theme {
  return useContext(ThemeContext)
}

/** Returns a hook that gives the styles for the current theme. `buildStyles` runs once per theme. */
export function createStylesHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: Theme) => Styles,
): () => Styles {
  const lightStyles = StyleSheet.create(buildStyles(lightTheme))
  const darkStyles = StyleSheet.create(buildStyles(darkTheme))
  return function useStyles() {
    return useTheme().isDark ? darkStyles : lightStyles
  }
}
