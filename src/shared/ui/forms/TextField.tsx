import { type Ref, useImperativeHandle, useRef, useState } from 'react'
import { Pressable, TextInput, type TextInputProps, View } from 'react-native'

import { type ColorName, createStylesHook, fontFamily, typography, useTheme } from '@/shared/theme'

import { Row } from '../primitives/Flex'
import { Text } from '../primitives/Text'
import { fieldContentStyle, FieldFrame } from './FieldFrame'

export interface TextFieldProps extends Omit<TextInputProps, 'style' | 'onFocus' | 'onBlur'> {
  label: string
  value: string
  prefix?: string
  error?: string
  highlightColor?: ColorName
  onBlur?(): void
  ref?: Ref<{ focus(): void }>
}

/** A text input whose label fills the empty field, and floats above the text once it has focus or a value. */
export function TextField({
  label,
  prefix,
  error,
  highlightColor,
  placeholder,
  onBlur,
  ref,
  ...inputProps
}: TextFieldProps) {
  const styles = useStyles()
  const { colors } = useTheme()
  const inputRef = useRef<TextInput>(null)
  const [isFocused, setIsFocused] = useState(false)
  const isLabelFloating = isFocused || inputProps.value !== '' || prefix !== undefined
  const focus = () => inputRef.current?.focus()
  useImperativeHandle(ref, () => ({ focus }))

  return (
    <FieldFrame error={error} highlightColor={isFocused ? 'primary' : highlightColor}>
      <Pressable accessible={false} tabIndex={-1} onPress={focus} style={fieldContentStyle}>
        <View aria-hidden style={!isLabelFloating && styles.restingLabel}>
          <Text
            variant={isLabelFloating ? 'caption' : 'label'}
            weight="regular"
            color="secondaryText"
            numberOfLines={1}
          >
            {label}
          </Text>
        </View>
        <Row gap="xs">
          {prefix !== undefined && (
            <Text variant="label" weight="regular" color="secondaryText">
              {prefix}
            </Text>
          )}
          <TextInput
            aria-label={label}
            {...inputProps}
            ref={inputRef}
            placeholder={isLabelFloating ? placeholder : undefined}
            placeholderTextColor={colors.secondaryText}
            cursorColor={colors.primary}
            onFocus={() => setIsFocused(true)}
            onBlur={() => {
              setIsFocused(false)
              onBlur?.()
            }}
            style={styles.input}
          />
        </Row>
      </Pressable>
    </FieldFrame>
  )
}

const useStyles = createStylesHook(({ colors }) => ({
  restingLabel: {
    ...fieldContentStyle,
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    left: 0,
    pointerEvents: 'none',
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: typography.label.lineHeight,
    padding: 0,
    fontFamily: fontFamily.regular,
    fontSize: typography.label.fontSize,
    color: colors.text,
  },
}))
