import { useTranslation } from 'react-i18next'
import { useWindowDimensions } from 'react-native'

import { CheerButton } from '@/features/cheer-neighbor'
import type { Schemas } from '@/shared/api'
import { type ColorName, createStylesHook, radius, spacing, useTheme } from '@/shared/theme'
import { Avatar, Column, Row, Text } from '@/shared/ui'

const MEDAL_COLORS: ColorName[] = ['gold', 'silver', 'bronze']

/** Below this width, the name needs the avatar's space. */
const MIN_WIDTH_FOR_AVATAR = 360

export function LeaderboardRow({ row }: { row: Schemas['LeaderboardRowResponse'] }) {
  const { t } = useTranslation()
  const styles = useStyles()
  const { colors } = useTheme()
  const { width, fontScale } = useWindowDimensions()
  // After the weekly reset everyone ties at 0 points, which is not a first place.
  const isRanked = row.weekPoints > 0
  const medalColor = isRanked ? MEDAL_COLORS[row.rank - 1] : undefined
  const name = row.isSelf ? t('community.you') : row.displayName

  return (
    <Row style={[styles.row, row.isSelf && styles.ownRow]}>
      <Row accessible flex={1}>
        <Column justify="center" style={[styles.rank, medalColor && { backgroundColor: colors[medalColor] }]}>
          <Text variant="caption" weight="bold" color={medalColor ? 'onMedal' : 'text'} align="center">
            {isRanked ? row.rank : '–'}
          </Text>
        </Column>
        {width / fontScale >= MIN_WIDTH_FOR_AVATAR && <Avatar name={row.displayName || name} />}
        <Column flex={1}>
          <Text variant="label" numberOfLines={2}>
            {name}
          </Text>
          <Text variant="caption" color="secondaryText">
            <Text weight="medium">{t('community.points.count', { points: row.weekPoints })}</Text>
            {` · ${t(`community.tiers.${row.tier}`)}`}
          </Text>
        </Column>
      </Row>
      {!row.isSelf && <CheerButton neighbor={row} />}
    </Row>
  )
}

const useStyles = createStylesHook(({ tints }) => ({
  row: { marginHorizontal: -spacing.md, paddingHorizontal: spacing.sm, paddingVertical: spacing.sm },
  // The vertical margin covers the list's dividers.
  ownRow: { zIndex: 1, marginVertical: -1, borderRadius: radius.control, backgroundColor: tints.green },
  rank: { minWidth: 24, minHeight: 24, borderRadius: radius.pill },
}))
