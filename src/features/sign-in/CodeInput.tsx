import { useTranslation } from 'react-i18next'
import { StyleSheet, TextInput, View } from 'react-native'

import { extractDigits } from '@/shared/lib'
import { createStylesHook, radius } from '@/shared/theme'
import { Row, Text } from '@/shared/ui'

export const CODE_LENGTH = 6

interface CodeInputProps {
  value: string
  hasError: boolean
  onChange(code: string): void
}

/** One invisible input over six boxes, so that paste and SMS autofill work. */
export function CodeInput({ value, hasError, onChange }: CodeInputProps) {
  const { t } = useTranslation()
  const styles = useStyles()

  return (
    <View>
      <Row aria-hidden>
        {Array.from({ length: CODE_LENGTH }, (_, index) => (
          <View
            key={index}
            style={[styles.box, index === value.length && styles.activeBox, hasError && styles.invalidBox]}
          >
            <Text variant="heading">{value[index]}</Text>
          </View>
        ))}
      </Row>
      <TextInput
        aria-label={t('signIn.codeLabel')}
        value={value}
        onChangeText={text => onChange(extractDigits(text).slice(0, CODE_LENGTH))}
        autoFocus
        caretHidden
        inputMode="numeric"
        // React Native maps this to sms-otp on Android and to oneTimeCode on iOS.
        autoComplete="one-time-code"
        style={[StyleSheet.absoluteFill, styles.input]}
      />
    </View>
  )
}

const useStyles = createStylesHook(({ colors }) => ({
  box: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: 56,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radius.control,
    backgroundColor: colors.card,
  },
  activeBox: { borderWidth: 2, borderColor: colors.primary },
  invalidBox: { borderColor: colors.red },
  // iOS sends no touches to a view whose opacity is 0.01 or less.
  input: { opacity: 0.02, color: 'transparent' },
}))
