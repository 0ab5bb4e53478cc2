import { createNativeStackNavigator, type NativeStackNavigationOptions } from '@react-navigation/native-stack'

import type { RootStackParamList } from '@/shared/navigation'

export const Stack = createNativeStackNavigator<RootStackParamList>()

/** Each screen draws its own header. */
export const STACK_SCREEN_OPTIONS: NativeStackNavigationOptions = { headerShown: false }
