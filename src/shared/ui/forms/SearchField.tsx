import throttle from 'lodash.throttle'
import Search from 'lucide-react-native/icons/search'
import X from 'lucide-react-native/icons/x'
import { useEffect, useMemo, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { TextInput } from 'react-native'

import { createStylesHook, fontFamily, MIN_TOUCH_TARGET, radius, spacing, typography, useTheme } from '@/shared/theme'

import { IconButton } from '../controls/IconButton'
import { Row } from '../primitives/Flex'
import { Icon } from '../primitives/Icon'

const SEARCH_THROTTLE_MS = 350
const MAX_QUERY_LENGTH = 100

interface SearchFieldProps {
  placeholder: string
  /** Called at most once per SEARCH_THROTTLE_MS. It must keep its identity between renders. */
  onSearch(query: string): void
}

/** Holds the typed text itself, so that a keystroke does not re-render the list that it filters. */
export function SearchField({ placeholder, onSearch }: SearchFieldProps) {
  const { t } = useTranslation()
  const styles = useStyles()
  const { colors } = useTheme()
  const [text, setText] = useState('')
  const throttledSearch = useMemo(() => throttle(onSearch, SEARCH_THROTTLE_MS, { leading: false }), [onSearch])
  useEffect(() => throttledSearch.cancel, [throttledSearch])

  function changeText(newText: string) {
    setText(newText)
    throttledSearch(newText.trim())
  }

  return (
    <Row style={styles.field}>
      <Icon icon={Search} color="secondaryText" />
      <TextInput
        role="searchbox"
        aria-label={placeholder}
        placeholder={placeholder}
        placeholderTextColor={colors.secondaryText}
        value={text}
        onChangeText={changeText}
        onSubmitEditing={throttledSearch.flush}
        maxLength={MAX_QUERY_LENGTH}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={styles.input}
      />
      {text !== '' && (
        <IconButton
          icon={X}
          iconSize={18}
          accessibilityLabel={t('common.clearSearch')}
          onPress={() => changeText('')}
        />
      )}
    </Row>
  )
}

const useStyles = createStylesHook(({ colors }) => ({
  field: {
    paddingLeft: spacing.md,
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: radius.control,
    backgroundColor: colors.card,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_TARGET,
    padding: 0,
    fontFamily: fontFamily.regular,
    fontSize: typography.label.fontSize,
    color: colors.text,
  },
}))
