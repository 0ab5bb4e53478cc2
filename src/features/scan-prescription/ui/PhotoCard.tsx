import { useTranslation } from 'react-i18next'
import { Image } from 'react-native'

import { createStylesHook, radius } from '@/shared/theme'
import { Card, RowContent, TextButton } from '@/shared/ui'

export function PhotoCard({ photoUri, title, onRetake }: { photoUri: string; title: string; onRetake(): void }) {
  const { t } = useTranslation()
  const styles = useStyles()

  return (
    <Card>
      <RowContent
        leading={<Image aria-hidden source={{ uri: photoUri }} resizeMethod="resize" style={styles.thumbnail} />}
        title={title}
        subtitle={t('scan.nothingSaved')}
        trailing={<TextButton label={t('scan.retake')} onPress={onRetake} />}
      />
    </Card>
  )
}

const useStyles = createStylesHook(({ colors }) => ({
  thumbnail: { width: 46, height: 58, borderRadius: radius.badge, backgroundColor: colors.divider },
}))
