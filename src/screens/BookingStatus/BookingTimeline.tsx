import { useTranslation } from 'react-i18next'

import { type Booking, formatSlot } from '@/entities/booking'
import { formatDayAndTime, formatDayInSentence, formatTime } from '@/shared/lib'
import { useNow } from '@/shared/services'
import { Timeline, type TimelineStep } from '@/shared/ui'

export function BookingTimeline({ booking }: { booking: Booking }) {
  const { t } = useTranslation()
  const now = useNow()
  const { reportDueAt } = booking

  function buildStep(title: string, completedAt: string | null, pendingDetail: string): TimelineStep {
    return {
      title,
      isComplete: completedAt !== null,
      detail: completedAt === null ? pendingDetail : formatDayAndTime(completedAt, now),
    }
  }

  const reportDetail =
    reportDueAt === null
      ? t('booking.reportWithin', { hours: booking.turnaroundHours })
      : t(booking.isDelayed ? 'booking.reportOverdue' : 'booking.reportDue', {
          time: formatTime(reportDueAt),
          day: formatDayInSentence(reportDueAt, now),
        })
  const hasQuoteStep = booking.state === 'awaiting_quote' || booking.quotedAt !== null
  return (
    <Timeline
      steps={[
        ...(hasQuoteStep ? [buildStep(t('booking.quotedStep'), booking.quotedAt, t('booking.afterReview'))] : []),
        buildStep(t('booking.confirmedStep'), booking.confirmedAt, t('booking.afterPayment')),
        buildStep(t('booking.statuses.collector_assigned'), booking.collectorAssignedAt, t('booking.beforeSlot')),
        buildStep(
          t('booking.statuses.sample_collected'),
          booking.sampleCollectedAt,
          formatSlot(booking.slotStart, now),
        ),
        buildStep(t('booking.statuses.report_ready'), booking.reportReadyAt, reportDetail),
      ]}
    />
  )
}
