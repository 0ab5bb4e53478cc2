import type { ReactNode } from 'react'

import { QueryScreen } from '@/shared/ui'

import type { Medicine } from './medicine'
import { useMedicinesQuery } from './queries'
import { RemovedMedicineScreen } from './RemovedMedicineScreen'

interface MedicineQueryScreenProps {
  medicineId: string
  children(medicine: Medicine): ReactNode
}

export function MedicineQueryScreen({ medicineId, children }: MedicineQueryScreenProps) {
  return (
    <QueryScreen query={useMedicinesQuery()}>
      {medicines => {
        const medicine = medicines.find(({ id }) => id === medicineId)
        return medicine ? children(medicine) : <RemovedMedicineScreen />
      }}
    </QueryScreen>
  )
}
