import CalendarX from 'lucide-react-native/icons/calendar-x'
import { useTranslation } from 'react-i18next'

import { type Booking, BookingSummary, isPaid } from '@/entities/booking'
import type { Schemas } from '@/shared/api'
import { formatDayAndTime, formatDayInSentence, formatRupees, formatTime } from '@/shared/lib'
import { useNow } from '@/shared/services'
import { Card, IconTile, RowContent, Section, Text, Timeline } from '@/shared/ui'

function RefundSection({ booking, refund }: { booking: Booking; refund: Schemas['RefundResponse'] }) {
  const { t } = useTranslation()
  const now = useNow()

  return (
    <Section title={t('payment.refundTitle', { amount: formatRupees(refund.amountPaise) })}>
      {!isPaid(booking) && (
        <Text color="secondaryText">
          {refund.amountPaise === booking.amountPaise ? t('payment.latePayment') : t('payment.earlierPricePaid')}
        </Text>
      )}
      <Timeline
        steps={[
          { title: t('payment.refundInitiated'), detail: formatDayAndTime(refund.initiatedAt, now), isComplete: true },
          refund.completedAt === null
            ? { title: t('payment.refundPending'), detail: t('payment.refundDuration'), isComplete: false }
            : {
                title: t('payment.refundCompleted'),
                detail: t('payment.refundCompletedDetail', { time: formatDayAndTime(refund.completedAt, now) }),
                isComplete: true,
              },
        ]}
      />
    </Section>
  )
}

interface CancelledBookingProps {
  booking: Booking
  reason: Schemas['CancelReason']
  cancelledAt: string
}

export function CancelledBooking({ booking, reason, cancelledAt }: CancelledBookingProps) {
  const { t } = useTranslation()
  const now = useNow()

  return (
    <>
      <Card>
        <RowContent
          leading={<IconTile icon={CalendarX} tone="red" />}
          title={t(`booking.cancellations.${reason}.title`)}
          subtitle={t(`booking.cancellations.${reason}.message`, {
            day: formatDayInSentence(cancelledAt, now),
            time: formatTime(cancelledAt),
          })}
        />
        {booking.cancelNote !== null && <Text>{t('booking.cancelNote', { note: booking.cancelNote })}</Text>}
      </Card>
      {booking.refund && <RefundSection booking={booking} refund={booking.refund} />}
      <Section title={t('booking.whatYouBooked')}>
        <BookingSummary booking={booking} />
      </Section>
    </>
  )
}
