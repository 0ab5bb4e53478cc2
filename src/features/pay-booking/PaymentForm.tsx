import CreditCard from 'lucide-react-native/icons/credit-card'
import IndianRupee from 'lucide-react-native/icons/indian-rupee'
import Lock from 'lucide-react-native/icons/lock'
import { useTranslation } from 'react-i18next'

import { Bill, BookingSummary, type PayableBooking } from '@/entities/booking'
import { formatRupees } from '@/shared/lib'
import { useRootNavigation } from '@/shared/navigation'
import { Button, ErrorNotice, IconLabel, Notice, Screen, Section, StackHeader } from '@/shared/ui'

import { CardPage } from './CardPage'
import { EarlierPriceRefundNotice } from './EarlierPriceRefundNotice'
import { PaymentDeadlineNotice } from './PaymentDeadlineNotice'
import { useCheckout } from './useCheckout'

export function PaymentForm({ booking }: { booking: PayableBooking }) {
  const { t } = useTranslation()
  const navigation = useRootNavigation()
  const { startPayment, verifyPayment, hasPriceChanged, openCheckout, closeCardPage } = useCheckout(booking)

  if (openCheckout !== undefined) {
    return <CardPage checkout={openCheckout} onClose={closeCardPage} />
  }
  const footer = booking.needsNewSlot ? (
    <Button
      label={t('booking.pickNewSlot')}
      requiresNetwork
      onPress={() => navigation.navigate('Reschedule', { bookingId: booking.id })}
    />
  ) : (
    <>
      {booking.paymentState === 'failed' && !verifyPayment.isPending && !verifyPayment.isError && (
        <Notice
          tone="red"
          icon={CreditCard}
          title={t('payment.declinedTitle')}
          message={t('payment.declinedMessage')}
        />
      )}
      {hasPriceChanged && (
        <Notice
          tone="amber"
          icon={IndianRupee}
          title={t('payment.priceChangedTitle')}
          message={t('payment.priceChangedMessage')}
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
      <EarlierPriceRefundNotice booking={booking} />
      <BookingSummary booking={booking} />
      <Section title={t('payment.bill')}>
        <Bill booking={booking} />
      </Section>
      <IconLabel icon={Lock} label={t('payment.cardPrivacy')} />
    </Screen>
  )
}
