import Info from 'lucide-react-native/icons/info'
import { useTranslation } from 'react-i18next'

import { type CommunityProfile, formatTier, REASON_APPEARANCES, TierMedal } from '@/entities/community'
import { formatNumber } from '@/shared/lib'
import { Badge, Card, Column, IconLabel, IconTile, ListCard, ListRow, Row, Section, Text } from '@/shared/ui'

export function PointsRules({ profile }: { profile: CommunityProfile }) {
  const { t } = useTranslation()

  return (
    <>
      <Card>
        <Text variant="label">
          {`${formatTier(profile.tier)} · ${t('community.points.count', { points: formatNumber(profile.totalPoints) })}`}
        </Text>
        <Row wrap gap="xs" justify="space-between">
          {profile.tiers.map(({ tier, minPoints }) => (
            <Column key={tier} accessible align="center" gap="xs">
              <TierMedal tier={tier} diameter={44} isReached={profile.totalPoints >= minPoints} />
              <Text variant="caption" weight="medium" color={tier === profile.tier ? 'primary' : 'text'}>
                {t(`community.tiers.${tier}`)}
              </Text>
              <Text variant="caption" color="secondaryText">{`${formatNumber(minPoints)}+`}</Text>
            </Column>
          ))}
        </Row>
      </Card>
      <Section title={t('community.points.howToEarn')}>
        <ListCard>
          {profile.awardRules.map(({ reason, points }) => (
            <ListRow
              key={reason}
              leading={<IconTile {...REASON_APPEARANCES[reason]} size="small" />}
              title={t(`community.points.reasons.${reason}`)}
              subtitle={t(`community.points.rules.${reason}`, { goal: formatNumber(profile.stepGoal) })}
              trailing={<Badge tone="amber" label={`+${points}`} />}
            />
          ))}
        </ListCard>
        <IconLabel icon={Info} label={t('community.points.oncePerDay')} />
      </Section>
    </>
  )
}
