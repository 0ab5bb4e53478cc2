import WifiOff from 'lucide-react-native/icons/wifi-off'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { useIsOnline } from '@/shared/api'
import { SCREEN_MARGIN, spacing } from '@/shared/theme'

import { Notice } from './Notice'

export function OfflineBanner() {
  const { t } = useTranslation()

  if (useIsOnline()) {
    return null
  }
  return (
    <View aria-live="polite" style={styles.banner}>
      <Notice tone="amber" icon={WifiOff} title={t('common.offlineTitle')} message={t('common.offlineMessage')} />
    </View>
  )
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: SCREEN_MARGIN, paddingVertical: spacing.sm },
})
