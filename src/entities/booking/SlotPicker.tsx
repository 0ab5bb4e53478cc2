import Clock from 'lucide-react-native/icons/clock'
import MapPinOff from 'lucide-react-native/icons/map-pin-off'
import { useTranslation } from 'react-i18next'

import { getRefusal } from '@/shared/api'
import { formatDayInSentence } from '@/shared/lib'
import { useNow } from '@/shared/services'
import { ChoiceTile, Column, DateStrip, Grid, Notice, QueryFallback, Skeleton } from '@/shared/ui'

import { formatSlotHours } from './booking'
import type { Slot, SlotSelection } from './useSlotSelection'

function UnavailableSlotNotice({ slot, selection }: { slot: Slot; selection: SlotSelection }) {
  const { t } = useTranslation()
  const now = useNow()
  const { firstAvailableSlot, minLeadHours } = selection

  if (slot.availability === 'at_capacity') {
    return <Notice tone="red" icon={Clock} title={t('booking.slotFullTitle')} message={t('booking.slotFullMessage')} />
  }
  const message =
    firstAvailableSlot &&
    t('booking.nextSlot', {
      day: formatDayInSentence(firstAvailableSlot.slotStart, now),
      hours: formatSlotHours(firstAvailableSlot.slotStart),
    })
  return <Notice tone="red" icon={Clock} title={t('booking.minLeadTime', { hours: minLeadHours })} message={message} />
}

function SlotPickerSkeleton() {
  return (
    <Column gap="md">
      <Skeleton height={58} />
      <Skeleton height={104} />
    </Column>
  )
}

export function SlotPicker({ selection }: { selection: SlotSelection }) {
  const { t } = useTranslation()
  const { slotsQuery, chosenSlot } = selection

  if (getRefusal(slotsQuery.error)?.errorCode === 'pincode_not_served') {
    return (
      <Notice tone="red" icon={MapPinOff} title={t('address.notServed')} message={t('booking.pickAnotherAddress')} />
    )
  }
  if (slotsQuery.data === undefined) {
    return <QueryFallback isCompact query={slotsQuery} skeleton={<SlotPickerSkeleton />} />
  }
  return (
    <Column gap="md">
      <DateStrip dates={selection.dates} value={selection.date} onChange={selection.selectDate} />
      <Grid columnCount={3}>
        {selection.daySlots.map(({ slotStart, availability }) => {
          const hours = formatSlotHours(slotStart)
          return (
            <ChoiceTile
              key={slotStart}
              label={availability === 'at_capacity' ? t('booking.slotFull', { hours }) : hours}
              isSelected={slotStart === selection.slotStart}
              isDimmed={availability !== 'available'}
              onPress={() => selection.selectSlot(slotStart)}
            />
          )
        })}
      </Grid>
      {chosenSlot && chosenSlot.availability !== 'available' && (
        <UnavailableSlotNotice slot={chosenSlot} selection={selection} />
      )}
    </Column>
  )
}
