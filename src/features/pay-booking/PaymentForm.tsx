import CreditCard from 'lucide-react-native/icons/credit-card'
import Lock from 'lucide-react-native/icons/lock'
import { useTranslation } from 'react-i18next'

import { Bill, BookingSummary, type PayableBooking } from '@/entities/booking'
import { formatRupees } from '@/shared/lib'
import { Button, ErrorNotice, IconLabel, Notice, Screen, Section, StackHeader } from '@/shared/ui'

import { CardPage } from './CardPage'
import { PaymentDeadlineNotice } from './PaymentDeadlineNotice'
import { useCheckout } from './useCheckout'

export function PaymentForm({ booking }: { booking: PayableBooking }) {
  const { t } = useTranslation()
  const { startPayment, verifyPayment, closeCardPage } = useCheckout(booking.id)

  if (startPayment.isSuccess) {
    return <CardPage checkout={startPayment.data} onClose={closeCardPage} />
  }
  const footer = (
    <>
      {booking.paymentState === 'failed' && !verifyPayment.isPending && !verifyPayment.isError && (
        <Notice
          tone="red"
          icon={CreditCard}
          title={t('payment.declinedTitle')}
          message={t('payment.declinedMessage')}
        />
      )}
      <ErrorNotice error={startPayment.error} onRetry={startPayment.mutate} />
      <ErrorNotice error={verifyPayment.error} onRetry={verifyPayment.mutate} />
      <Button
        label={
          verifyPayment.isPending
            ? t('payment.verifying')
            : t('payment.payByCard', { amount: formatRupees(booking.amountPaise) })
        }
        requiresNetwork
        isPending={startPayment.isPending || verifyPayment.isPending}
        onPress={startPayment.mutate}
      />
    </>
  )
  return (
    <Screen header={<StackHeader title={t('payment.title')} />} footer={footer}>
      <PaymentDeadlineNotice booking={booking} />
      <BookingSummary booking={booking} />
      <Section title={t('payment.bill')}>
        <Bill booking={booking} />
      </Section>
      <IconLabel icon={Lock} label={t('payment.cardPrivacy')} />
    </Screen>
  )
}
