import { MedicineQueryScreen } from '@/entities/medicine'
import { UnscheduledDoseForm } from '@/features/log-dose'
import type { RootStackScreenProps } from '@/shared/navigation'

export function LogDoseScreen({ route, navigation }: RootStackScreenProps<'LogDose'>) {
  return (
    <MedicineQueryScreen medicineId={route.params.medicineId}>
      {medicine => <UnscheduledDoseForm medicine={medicine} onSaved={navigation.goBack} />}
    </MedicineQueryScreen>
  )
}
