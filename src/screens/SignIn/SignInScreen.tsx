import { useTranslation } from 'react-i18next'
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { PhoneForm } from '@/features/sign-in'
import { useAuthStatus } from '@/shared/auth'
import type { RootStackScreenProps } from '@/shared/navigation'
import { createStylesHook, spacing } from '@/shared/theme'
import { Column, Disclaimer, LightStatusBar, Row, Text, TextButton } from '@/shared/ui'

import { SignInHero } from './SignInHero'

// Keeps the button under the focused field above the keyboard.
const KEYBOARD_OFFSET = 110

export function SignInScreen({ navigation }: RootStackScreenProps<'SignIn'>) {
  const { t } = useTranslation()
  const styles = useStyles()
  const insets = useSafeAreaInsets()
  const authStatus = useAuthStatus()

  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_OFFSET}
      keyboardShouldPersistTaps="handled"
      bounces={false}
      style={styles.screen}
      contentContainerStyle={styles.content}
    >
      <LightStatusBar />
      <SignInHero />
      <Column gap="lg" style={[styles.form, { marginBottom: insets.bottom }]}>
        <Column gap="xs">
          <Text variant="title">{t('signIn.title')}</Text>
          <Text color="secondaryText">
            {authStatus === 'expired' ? t('signIn.expiredSubtitle') : t('signIn.subtitle')}
          </Text>
        </Column>
        <PhoneForm />
        <Row gap="lg">
          <Column flex={1}>
            <Disclaimer />
          </Column>
          <TextButton label={t('privacy.title')} onPress={() => navigation.navigate('Privacy')} />
        </Row>
      </Column>
    </KeyboardAwareScrollView>
  )
}

const useStyles = createStylesHook(({ colors }) => ({
  screen: { backgroundColor: colors.background },
  content: { flexGrow: 1 },
  form: { padding: spacing.xl },
}))
