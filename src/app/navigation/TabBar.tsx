import type { BottomTabBarProps } from '@react-navigation/bottom-tabs'
import FlaskConical from 'lucide-react-native/icons/flask-conical'
import HeartPulse from 'lucide-react-native/icons/heart-pulse'
import House from 'lucide-react-native/icons/house'
import Pill from 'lucide-react-native/icons/pill'
import Users from 'lucide-react-native/icons/users'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { listKeys } from '@/shared/lib'
import type { TabParamList } from '@/shared/navigation'
import { createStylesHook, radius, spacing } from '@/shared/theme'
import { Icon, type IconComponent, Text, Touchable } from '@/shared/ui'

const TAB_ICONS: Record<keyof TabParamList, IconComponent> = {
  Home: House,
  Tests: FlaskConical,
  Medicines: Pill,
  Health: HeartPulse,
  Community: Users,
}

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation()
  const styles = useStyles()
  const selectedRoute = state.routes[state.index]

  function handlePress(name: keyof TabParamList) {
    if (name === selectedRoute?.name) {
      // useScrollToTop listens for this event.
      navigation.emit({ type: 'tabPress', target: selectedRoute.key, canPreventDefault: true })
    } else {
      navigation.navigate(name)
    }
  }

  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {listKeys(TAB_ICONS).map(name => {
        const isSelected = name === selectedRoute?.name
        const color = isSelected ? 'green' : 'secondaryText'
        return (
          <Touchable
            key={name}
            role="tab"
            aria-selected={isSelected}
            onPress={() => handlePress(name)}
            style={styles.tab}
          >
            <View style={[styles.indicator, isSelected && styles.selectedIndicator]}>
              <Icon icon={TAB_ICONS[name]} color={color} size={22} />
            </View>
            <Text
              variant="caption"
              weight={isSelected ? 'bold' : 'regular'}
              color={color}
              numberOfLines={1}
              allowFontScaling={false}
            >
              {t(`home.tabs.${name}`)}
            </Text>
          </Touchable>
        )
      })}
    </View>
  )
}

const useStyles = createStylesHook(({ colors, tints }) => ({
  bar: {
    flexDirection: 'row',
    paddingHorizontal: spacing.xs,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.card,
  },
  tab: { flexGrow: 1, alignItems: 'center', gap: spacing.xs, paddingVertical: spacing.sm },
  indicator: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.card,
  },
  selectedIndicator: { backgroundColor: tints.green },
}))
