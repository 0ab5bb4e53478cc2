import { MedicineQueryScreen } from '@/entities/medicine'
import { RefillForm } from '@/features/order-refill'
import type { RootStackScreenProps } from '@/shared/navigation'

export function RefillFormScreen({ route, navigation }: RootStackScreenProps<'RefillForm'>) {
  return (
    <MedicineQueryScreen medicineId={route.params.medicineId}>
      {medicine => <RefillForm medicine={medicine} onSaved={() => navigation.replace('RefillOrder', route.params)} />}
    </MedicineQueryScreen>
  )
}
