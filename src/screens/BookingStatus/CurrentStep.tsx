import Clock from 'lucide-react-native/icons/clock'
import { useTranslation } from 'react-i18next'

import { type Booking, FastingNotice, hasSlotEnded, isAwaitingCollection, isPayable } from '@/entities/booking'
import { PaymentDeadlineNotice } from '@/features/pay-booking'
import { useNow } from '@/shared/services'
import { Avatar, CallButton, ListCard, ListRow, Notice } from '@/shared/ui'

import { QuoteRequest } from './QuoteRequest'

function CollectorCard({ name, phone }: { name: string; phone: string }) {
  const { t } = useTranslation()

  return (
    <ListCard>
      <ListRow
        leading={<Avatar name={name} tone="teal" />}
        title={name}
        subtitle={t('booking.collector')}
        action={<CallButton name={name} phone={phone} />}
      />
    </ListCard>
  )
}

/** What the user needs to know or do in the booking's current state. */
export function CurrentStep({ booking }: { booking: Booking }) {
  const { t } = useTranslation()
  const now = useNow()
  const { collectorName, collectorPhone } = booking

  if (booking.state === 'awaiting_quote') {
    return <QuoteRequest booking={booking} />
  }
  if (booking.isDelayed) {
    return <Notice tone="amber" icon={Clock} title={t('report.delayedTitle')} message={t('report.delayedMessage')} />
  }
  const fastingNotice = <FastingNotice slotStart={booking.slotStart} fastingHours={booking.fastingHours} />
  if (isPayable(booking)) {
    return (
      <>
        <PaymentDeadlineNotice booking={booking} />
        {!booking.needsNewSlot && fastingNotice}
      </>
    )
  }
  if (!isAwaitingCollection(booking)) {
    return null
  }
  return (
    <>
      {collectorName !== null && collectorPhone !== null && (
        <CollectorCard name={collectorName} phone={collectorPhone} />
      )}
      {hasSlotEnded(booking, now) ? (
        <Notice tone="amber" icon={Clock} title={t('booking.slotEndedTitle')} message={t('booking.slotEndedMessage')} />
      ) : (
        fastingNotice
      )}
    </>
  )
}
