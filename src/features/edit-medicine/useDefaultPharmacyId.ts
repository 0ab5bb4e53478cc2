import { type Medicine, useMedicinesQuery } from '@/entities/medicine'
import type { Member } from '@/entities/member'
import { useNearestChemistQuery } from '@/entities/provider'
import { useRefillDefaultsQuery } from '@/entities/refill'

/** Returns the pharmacy to save unless the user picks one. A medicine saved with null follows the member's pharmacy. */
export function useDefaultPharmacyId(member: Member, medicine: Medicine | undefined): string | null {
  const { data: memberMedicines = [] } = useMedicinesQuery(member.id)
  const { data: refillDefaults = [] } = useRefillDefaultsQuery()
  const nearestChemist = useNearestChemistQuery().data
  const verifiedPharmacies = memberMedicines.flatMap(
    ({ id }) => refillDefaults.find(({ medicineId }) => medicineId === id)?.pharmacy ?? [],
  )
  // The nearest chemist is near the account holder, and the member may live in another city.
  const suggestedId = (verifiedPharmacies.at(-1) ?? nearestChemist)?.id ?? null

  return medicine?.pharmacyId ?? (member.pharmacyId === null ? suggestedId : null)
}
