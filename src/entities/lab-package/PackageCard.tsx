import BadgeCheck from 'lucide-react-native/icons/badge-check'
import Clock from 'lucide-react-native/icons/clock'
import TestTubes from 'lucide-react-native/icons/test-tubes'
import UtensilsCrossed from 'lucide-react-native/icons/utensils-crossed'
import { useTranslation } from 'react-i18next'

import { spacing } from '@/shared/theme'
import { Card, Column, Icon, IconLabel, Row, Text, Touchable } from '@/shared/ui'

import { CartButton } from './CartButton'
import { CategoryIcon } from './CategoryIcon'
import { PackagePrice } from './Price'
import type { LabPackage } from './queries'

export function PackageCard({ labPackage, onPress }: { labPackage: LabPackage; onPress(): void }) {
  const { t } = useTranslation()
  const { fastingHours, turnaroundHours } = labPackage

  return (
    <Card>
      <Touchable hitSlop={spacing.md} onPress={onPress}>
        <Column gap="md">
          <Row gap="md">
            <CategoryIcon category={labPackage.category} />
            <Column flex={1}>
              <Text variant="label">{labPackage.name}</Text>
              <Row gap="xs">
                <Text color="secondaryText">{labPackage.labName}</Text>
                <Icon icon={BadgeCheck} color="primary" size={16} />
              </Row>
            </Column>
          </Row>
          <Row wrap>
            <IconLabel icon={TestTubes} label={t('catalog.testCount', { count: labPackage.testCount })} />
            <IconLabel
              icon={UtensilsCrossed}
              label={fastingHours > 0 ? t('catalog.fastingShort', { hours: fastingHours }) : t('catalog.noFasting')}
            />
            <IconLabel icon={Clock} label={t('catalog.reportShort', { hours: turnaroundHours })} />
          </Row>
        </Column>
      </Touchable>
      <Row>
        <PackagePrice labPackage={labPackage} />
        <CartButton labPackage={labPackage} addLabel={t('common.add')} />
      </Row>
    </Card>
  )
}
