import { useState } from 'react'

import type { Schemas } from '@/shared/api'
import { getIstDate } from '@/shared/lib'

import { useSlotsQuery } from './queries'

const DEFAULT_MIN_LEAD_HOURS = 3

export type Slot = Schemas['SlotResponse']
export type SlotSelection = ReturnType<typeof useSlotSelection>

/** Holds the slot picker's state. Until the user chooses, the first available slot is selected. */
export function useSlotSelection(pincode: string | undefined, minLeadHours = DEFAULT_MIN_LEAD_HOURS) {
  const slotsQuery = useSlotsQuery(pincode, minLeadHours)
  const [choice, setChoice] = useState<{ date: string; slotStart?: string }>()

  const slots = slotsQuery.data ?? []
  const dates = [...new Set(slots.map(slot => getIstDate(slot.slotStart)))]
  const firstAvailableSlot = slots.find(slot => slot.availability === 'available')
  const chosenSlot = choice ? slots.find(slot => slot.slotStart === choice.slotStart) : firstAvailableSlot
  const date = chosenSlot ? getIstDate(chosenSlot.slotStart) : (choice?.date ?? dates[0])

  return {
    slotsQuery,
    minLeadHours,
    dates,
    date,
    daySlots: slots.filter(slot => getIstDate(slot.slotStart) === date),
    firstAvailableSlot,
    /** The slot that the user pressed, which may be unavailable. */
    chosenSlot,
    /** Defined only while the chosen slot can be booked. */
    slotStart: chosenSlot?.availability === 'available' ? chosenSlot.slotStart : undefined,
    selectDate: (newDate: string) => setChoice({ date: newDate }),
    selectSlot: (slotStart: string) => setChoice({ date: getIstDate(slotStart), slotStart }),
  }
}
