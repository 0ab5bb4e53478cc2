import { useState } from 'react'

import type { Schemas } from '@/shared/api'
import { getIstDate } from '@/shared/lib'
import { useNow } from '@/shared/services'

import { getFastingStart } from './booking'
import { useSlotsQuery } from './queries'

const DEFAULT_MIN_LEAD_HOURS = 3

export type Slot = Schemas['SlotResponse']
export type SlotSelection = ReturnType<typeof useSlotSelection>

interface SlotSelectionOptions {
  pincode: string | undefined
  fastingHours: number
  minLeadHours?: number
  /** Preselected in place of the first free slot, if it is free. */
  initialSlotStart?: string
}

/** Holds the slot picker's state. Until the user chooses, the first free slot that leaves time to fast is selected. */
export function useSlotSelection({
  pincode,
  fastingHours,
  minLeadHours = DEFAULT_MIN_LEAD_HOURS,
  initialSlotStart,
}: SlotSelectionOptions) {
  const now = useNow()
  const slotsQuery = useSlotsQuery(pincode, minLeadHours)
  const [choice, setChoice] = useState<{ date: string; slotStart?: string }>()

  const slots = slotsQuery.data ?? []
  const dates = [...new Set(slots.map(slot => getIstDate(slot.slotStart)))]
  const availableSlots = slots.filter(slot => slot.availability === 'available')
  const defaultSlot =
    availableSlots.find(({ slotStart }) => slotStart === initialSlotStart) ??
    availableSlots.find(({ slotStart }) => getFastingStart({ slotStart, fastingHours }) >= now)
  const chosenSlot = choice ? slots.find(slot => slot.slotStart === choice.slotStart) : defaultSlot
  const date = chosenSlot ? getIstDate(chosenSlot.slotStart) : (choice?.date ?? dates[0])

  return {
    slotsQuery,
    minLeadHours,
    dates,
    date,
    daySlots: slots.filter(slot => getIstDate(slot.slotStart) === date),
    firstAvailableSlot: availableSlots[0],
    /** The slot that the user pressed, which may be unavailable. */
    chosenSlot,
    /** Defined only while the chosen slot can be booked. */
    slotStart: chosenSlot?.availability === 'available' ? chosenSlot.slotStart : undefined,
    selectDate: (newDate: string) => setChoice({ date: newDate }),
    selectSlot: (slotStart: string) => setChoice({ date: getIstDate(slotStart), slotStart }),
  }
}
