import { type BottomTabBarProps, createBottomTabNavigator } from '@react-navigation/bottom-tabs'

import { CatalogScreen } from '@/screens/Catalog'
import { CommunityScreen } from '@/screens/Community'
import { HealthScreen } from '@/screens/Health'
import { HomeScreen } from '@/screens/Home'
import { MedicinesScreen } from '@/screens/Medicines'
import type { TabParamList } from '@/shared/navigation'

import { HealthEffects } from '../health'
import { MedicineEffects } from '../medicine'
import { TabBar } from './TabBar'

const Tab = createBottomTabNavigator<TabParamList>()

function renderTabBar(props: BottomTabBarProps) {
  return <TabBar {...props} />
}

export function TabNavigator() {
  return (
    <>
      <Tab.Navigator tabBar={renderTabBar} screenOptions={{ headerShown: false }}>
        <Tab.Screen name="Home" component={HomeScreen} />
        <Tab.Screen name="Tests" component={CatalogScreen} />
        <Tab.Screen name="Medicines" component={MedicinesScreen} />
        <Tab.Screen name="Health" component={HealthScreen} />
        <Tab.Screen name="Community" component={CommunityScreen} />
      </Tab.Navigator>
      <MedicineEffects />
      <HealthEffects />
    </>
  )
}
