import ChevronRight from 'lucide-react-native/icons/chevron-right'
import { useTranslation } from 'react-i18next'

import { type CommunityProfile, formatTier, TierMedal } from '@/entities/community'
import { formatNumber } from '@/shared/lib'
import { Column, GradientPanel, Icon, ProgressBar, Row, Text, Touchable } from '@/shared/ui'

export function PointsCard({ profile, onPress }: { profile: CommunityProfile; onPress(): void }) {
  const { t } = useTranslation()
  const { tier, tiers, totalPoints } = profile
  const tierMinPoints = tiers.find(entry => entry.tier === tier)?.minPoints ?? 0
  const nextTier = tiers.find(({ minPoints }) => minPoints > totalPoints)

  return (
    <Touchable accessibilityHint={t('community.points.openHint')} onPress={onPress}>
      <GradientPanel>
        <Column gap="md">
          <Row justify="space-between">
            <Column flex={1}>
              <Text color="onGradient">{formatTier(tier)}</Text>
              <Row wrap gap="xs" align="baseline">
                <Text variant="display" color="onGradient">
                  {formatNumber(totalPoints)}
                </Text>
                <Text color="onGradient">{t('community.points.unit')}</Text>
              </Row>
            </Column>
            <TierMedal tier={tier} diameter={52} />
          </Row>
          <ProgressBar
            fraction={nextTier ? (totalPoints - tierMinPoints) / (nextTier.minPoints - tierMinPoints) : 1}
            color="gold"
            trackColor="gradientControl"
          />
          <Row justify="space-between">
            <Text color="onGradient">
              {nextTier
                ? t('community.points.toNextTier', {
                    points: formatNumber(nextTier.minPoints - totalPoints),
                    tier: t(`community.tiers.${nextTier.tier}`),
                  })
                : t('community.points.topTier')}
            </Text>
            <Icon icon={ChevronRight} color="onGradient" />
          </Row>
        </Column>
      </GradientPanel>
    </Touchable>
  )
}
