import { type BottomTabBarProps, createBottomTabNavigator } from '@react-navigation/bottom-tabs'

import { CatalogScreen } from '@/screens/Catalog'
import { HomeScreen } from '@/screens/Home'
import type { TabParamList } from '@/shared/navigation'

import { TabBar } from './TabBar'

const Tab = createBottomTabNavigator<TabParamList>()

function renderTabBar(props: BottomTabBarProps) {
  return <TabBar {...props} />
}

export function TabNavigator() {
  return (
    <Tab.Navigator tabBar={renderTabBar} screenOptions={{ headerShown: false }}>
      <Tab.Screen name="Home" component={HomeScreen} />
      <Tab.Screen name="Tests" component={CatalogScreen} />
    </Tab.Navigator>
  )
}
