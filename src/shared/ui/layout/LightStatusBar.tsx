import { useIsFocused } from '@react-navigation/native'
import { StatusBar } from 'react-native'

/** Makes the status bar readable over a dark header while its screen has focus. */
export function LightStatusBar() {
  return useIsFocused() ? <StatusBar barStyle="light-content" /> : null
}
