import { type NavigatorScreenParams, useNavigation } from '@react-navigation/native'
import type { NativeStackNavigationProp, NativeStackScreenProps } from '@react-navigation/native-stack'

import type { AccountRoutes } from './accountRoutes'
import type { BookingRoutes } from './bookingRoutes'
import type { CommunityRoutes } from './communityRoutes'
import type { HealthRoutes } from './healthRoutes'
import type { MedicineRoutes } from './medicineRoutes'
import type { NearbyRoutes } from './nearbyRoutes'

export type TabParamList = {
  Home: undefined
  Tests: undefined
  Medicines: undefined
  Health: undefined
  Community: undefined
}

export type RootStackParamList = { Tabs: NavigatorScreenParams<TabParamList> | undefined } & AccountRoutes &
  BookingRoutes &
  MedicineRoutes &
  HealthRoutes &
  CommunityRoutes &
  NearbyRoutes

export type RootStackScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>

export function useRootNavigation(): NativeStackNavigationProp<RootStackParamList> {
  return useNavigation<NativeStackNavigationProp<RootStackParamList>>()
}
