import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

import { formatRupees, sumBy } from '@/shared/lib'
import { Badge, Column, Row, Text } from '@/shared/ui'

import type { LabPackage } from './queries'

export function PackagePrice({ labPackage }: { labPackage: LabPackage }) {
  const { t } = useTranslation()
  const listPrice = formatRupees(labPackage.listPricePaise)

  return (
    <Row wrap flex={1}>
      <Text variant="title">{formatRupees(labPackage.offerPricePaise)}</Text>
      {labPackage.discountPercent > 0 && (
        <>
          <Text color="secondaryText" style={styles.listPrice}>
            {listPrice}
          </Text>
          <Badge tone="green" label={t('catalog.discount', { percent: labPackage.discountPercent })} />
        </>
      )}
    </Row>
  )
}

export function TotalPrice({ packages }: { packages: LabPackage[] }) {
  const { t } = useTranslation()
  const totalPaise = sumBy(packages, labPackage => labPackage.offerPricePaise)
  const savingPaise = sumBy(packages, labPackage => labPackage.listPricePaise) - totalPaise

  return (
    <Column>
      <Text variant="heading">{formatRupees(totalPaise)}</Text>
      {savingPaise > 0 && (
        <Text variant="caption" weight="medium" color="primary">
          {t('catalog.saving', { amount: formatRupees(savingPaise) })}
        </Text>
      )}
    </Column>
  )
}

const styles = StyleSheet.create({
  listPrice: { textDecorationLine: 'line-through' },
})
