import MapPin from 'lucide-react-native/icons/map-pin'
import Settings from 'lucide-react-native/icons/settings'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { useAccountQuery } from '@/entities/account'
import { getFirstName } from '@/entities/member'
import { getDayPeriod } from '@/shared/lib'
import { useRootNavigation } from '@/shared/navigation'
import { useNow } from '@/shared/services'
import { SCREEN_MARGIN, spacing } from '@/shared/theme'
import { Column, GradientPanel, IconButton, IconLabel, LightStatusBar, Row, Text } from '@/shared/ui'

import { MemberSwitcher } from './MemberSwitcher'

export function HomeHeader() {
  const { t } = useTranslation()
  const navigation = useRootNavigation()
  const insets = useSafeAreaInsets()
  const dayPeriod = getDayPeriod(useNow())
  const profile = useAccountQuery().data?.profile

  return (
    <GradientPanel variant="header" style={[styles.header, { paddingTop: insets.top + spacing.lg }]}>
      <LightStatusBar />
      <Row style={styles.titleRow}>
        <Column flex={1}>
          {profile && (
            <>
              <Text role="heading" variant="heading" color="onGradient" numberOfLines={2} maxFontSizeMultiplier={1.3}>
                {t(`home.greetings.${dayPeriod}`, { name: getFirstName(profile.name) })}
              </Text>
              <IconLabel variant="body" color="onGradient" icon={MapPin} label={`${profile.city} ${profile.pincode}`} />
            </>
          )}
        </Column>
        <IconButton
          icon={Settings}
          color="onGradient"
          accessibilityLabel={t('settings.title')}
          onPress={() => navigation.navigate('Settings')}
        />
      </Row>
      <MemberSwitcher />
    </GradientPanel>
  )
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingHorizontal: SCREEN_MARGIN, paddingBottom: spacing.lg },
  titleRow: { marginRight: -spacing.md },
})
