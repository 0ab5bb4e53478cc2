import HeartPulse from 'lucide-react-native/icons/heart-pulse'
import Pill from 'lucide-react-native/icons/pill'
import Sprout from 'lucide-react-native/icons/sprout'
import TestTubeDiagonal from 'lucide-react-native/icons/test-tube-diagonal'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { lightTheme, spacing, ThemeContext } from '@/shared/theme'
import { Column, GradientPanel, type IconAppearance, IconTile, Row, Text } from '@/shared/ui'

import { LanguageToggle } from './LanguageToggle'

const BENEFITS = [
  { name: 'collection', icon: TestTubeDiagonal, tone: 'teal' },
  { name: 'reminders', icon: Pill, tone: 'violet' },
  { name: 'family', icon: HeartPulse, tone: 'rose' },
] as const

/** Always light, because the dark theme's tints have no contrast with the gradient. */
function HeroTile(appearance: IconAppearance) {
  return (
    <ThemeContext value={lightTheme}>
      <IconTile {...appearance} />
    </ThemeContext>
  )
}

export function SignInHero() {
  const { t } = useTranslation()
  const insets = useSafeAreaInsets()

  return (
    <GradientPanel variant="header" style={[styles.hero, { paddingTop: insets.top + spacing.xl }]}>
      <Row>
        <HeroTile icon={Sprout} tone="green" />
        <Column flex={1}>
          <Text variant="heading" color="onGradient">
            {t('common.appName')}
          </Text>
        </Column>
        <LanguageToggle />
      </Row>
      <Column gap="xxl" justify="center" style={styles.pitch}>
        <Text role="heading" variant="display" color="onGradient">
          {t('signIn.headline')}
        </Text>
        <Column gap="xl">
          {BENEFITS.map(({ name, icon, tone }) => (
            <Row key={name} gap="md">
              <HeroTile icon={icon} tone={tone} />
              <Column flex={1}>
                <Text variant="label" color="onGradient">
                  {t(`signIn.benefits.${name}.title`)}
                </Text>
                <Text color="onGradient">{t(`signIn.benefits.${name}.detail`)}</Text>
              </Column>
            </Row>
          ))}
        </Column>
      </Column>
    </GradientPanel>
  )
}

const styles = StyleSheet.create({
  hero: { flexGrow: 1, paddingHorizontal: spacing.xl },
  pitch: { flexGrow: 1, paddingVertical: spacing.xl },
})
