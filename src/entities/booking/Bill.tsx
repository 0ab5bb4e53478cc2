import { useTranslation } from 'react-i18next'

import { formatRupees, sumBy } from '@/shared/lib'
import type { ColorName, TextVariant } from '@/shared/theme'
import { Card, Column, Divider, Row, Text } from '@/shared/ui'

import { type Booking, isPaid } from './booking'

interface BillLineProps {
  label: string
  amount: string
  variant?: TextVariant
  color?: ColorName
}

function BillLine({ label, amount, ...textProps }: BillLineProps) {
  return (
    <Row align="flex-start">
      <Column flex={1}>
        <Text {...textProps}>{label}</Text>
      </Column>
      <Text {...textProps}>{amount}</Text>
    </Row>
  )
}

export function Bill({ booking }: { booking: Booking }) {
  const { t } = useTranslation()

  if (booking.amountPaise === null) {
    return null
  }
  const discountPaise = sumBy(booking.items, item => item.listPricePaise) - booking.amountPaise
  return (
    <Card>
      {booking.items.map((item, index) => (
        <BillLine key={index} label={item.name} amount={formatRupees(item.listPricePaise)} />
      ))}
      {discountPaise > 0 && (
        <BillLine color="primary" label={t('payment.discount')} amount={`−${formatRupees(discountPaise)}`} />
      )}
      <BillLine label={t('payment.homeCollection')} amount={t('catalog.free')} />
      <Divider />
      <BillLine
        variant="title"
        label={isPaid(booking) ? t('payment.paid') : t('payment.toPay')}
        amount={formatRupees(booking.amountPaise)}
      />
    </Card>
  )
}
