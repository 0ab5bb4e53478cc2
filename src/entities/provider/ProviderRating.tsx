import Star from 'lucide-react-native/icons/star'
import { useTranslation } from 'react-i18next'

import { Badge, Row, Text } from '@/shared/ui'

import type { Provider } from './queries'

export function ProviderRating({ provider: { rating, ratingCount } }: { provider: Provider }) {
  const { t } = useTranslation()

  return (
    <Row wrap>
      {rating !== null && <Badge tone="amber" icon={Star} label={rating.toFixed(1)} />}
      <Text variant="caption" color="secondaryText">
        {rating === null ? t('nearby.noRatings') : t('nearby.ratingCount', { count: ratingCount })}
      </Text>
    </Row>
  )
}
