import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { type DimensionValue, View } from 'react-native'

import { radius, useTheme } from '@/shared/theme'

import { Card } from '../content/Card'
import { Column, Row } from '../primitives/Flex'

interface SkeletonProps {
  width?: DimensionValue
  height?: number
}

export function Skeleton({ width = '100%', height = 14 }: SkeletonProps) {
  const { colors } = useTheme()

  return <View style={{ width, height, borderRadius: radius.badge, backgroundColor: colors.divider }} />
}

interface SkeletonCardsProps {
  count?: number
  /** More skeleton lines for each card, under its tile and two lines. */
  children?: ReactNode
}

export function SkeletonCards({ count = 3, children }: SkeletonCardsProps) {
  const { t } = useTranslation()

  return (
    <Column accessible role="progressbar" aria-label={t('common.loading')} gap="md">
      {Array.from({ length: count }, (_, index) => (
        <Card key={index}>
          <Row gap="md">
            <Skeleton width={44} height={44} />
            <Column flex={1} gap="sm">
              <Skeleton width="70%" height={16} />
              <Skeleton width="40%" height={12} />
            </Column>
          </Row>
          {children}
        </Card>
      ))}
    </Column>
  )
}
