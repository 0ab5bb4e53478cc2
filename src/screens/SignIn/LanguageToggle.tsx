import Languages from 'lucide-react-native/icons/languages'

import { LANGUAGE_NAMES } from '@/shared/i18n'
import { usePreferences } from '@/shared/preferences'
import { useServices } from '@/shared/services'
import { Chip, Icon } from '@/shared/ui'

export function LanguageToggle() {
  const { stores } = useServices()
  const otherLanguage = usePreferences().language === 'en' ? 'hi' : 'en'

  return (
    <Chip
      label={LANGUAGE_NAMES[otherLanguage]}
      leading={<Icon icon={Languages} size={16} />}
      onPress={() => stores.preferences.setState({ language: otherLanguage })}
    />
  )
}
