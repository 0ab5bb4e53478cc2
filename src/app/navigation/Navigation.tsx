import { BottomSheetModalProvider } from '@gorhom/bottom-sheet'
import { DefaultTheme, type InitialState, NavigationContainer } from '@react-navigation/native'

import { useAuthStatus } from '@/shared/auth'
import { useTheme } from '@/shared/theme'

import { SignedInNavigator } from './SignedInNavigator'
import { SignedOutNavigator } from './SignedOutNavigator'

export function Navigation({ initialState }: { initialState?: InitialState }) {
  const { isDark, colors } = useTheme()
  const isSignedIn = useAuthStatus() === 'signedIn'
  const theme = { ...DefaultTheme, dark: isDark, colors: { ...DefaultTheme.colors, background: colors.background } }

  return (
    <NavigationContainer theme={theme} initialState={initialState}>
      <BottomSheetModalProvider>{isSignedIn ? <SignedInNavigator /> : <SignedOutNavigator />}</BottomSheetModalProvider>
    </NavigationContainer>
  )
}
