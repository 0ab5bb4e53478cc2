import { useEffect, useEffectEvent } from 'react'
import { BackHandler, Platform } from 'react-native'

/** While the component is mounted, Android's back button calls `onPress` and does not navigate. */
export function useAndroidBackButton(onPress: () => void): void {
  const handlePress = useEffectEvent(onPress)

  // The newest listener wins, so subscribing again on a render would take the button from an open sheet.
  useEffect(() => {
    if (Platform.OS !== 'android') {
      return
    }
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handlePress()
      return true
    })
    return () => subscription.remove()
  }, [])
}
