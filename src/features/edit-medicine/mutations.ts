import { useMutation } from '@tanstack/react-query'

import { type Medicine, removeCachedMedicines, removeOutboxEntries, storeMedicine } from '@/entities/medicine'
import { REFILLS_QUERY_KEY } from '@/entities/refill'
import { readBody, type Schemas, useIdempotencyHeader } from '@/shared/api'
import { useServices } from '@/shared/services'

export function useSaveMedicineMutation(memberId: string, medicineId: string | undefined) {
  const { api, queryClient } = useServices()
  const header = useIdempotencyHeader()
  return useMutation({
    mutationFn: (body: Schemas['MedicineUpdate']) =>
      medicineId === undefined
        ? readBody(api.POST('/medicines', { body: { ...body, memberId }, params: { header } }))
        : readBody(api.PUT('/medicines/{medicine_id}', { body, params: { path: { medicine_id: medicineId } } })),
    onSuccess: medicine => {
      storeMedicine(queryClient, medicine)
      queryClient.invalidateQueries({ queryKey: REFILLS_QUERY_KEY })
    },
  })
}

export function useTogglePauseMutation(medicine: Medicine) {
  const { api, queryClient } = useServices()
  const action = medicine.active ? 'pause' : 'resume'
  return useMutation({
    mutationFn: () =>
      readBody(api.POST(`/medicines/{medicine_id}/${action}`, { params: { path: { medicine_id: medicine.id } } })),
    onSuccess: savedMedicine => storeMedicine(queryClient, savedMedicine),
  })
}

export function useDeleteMedicineMutation(medicineId: string, onDeleted: () => void) {
  const services = useServices()
  const { api, queryClient } = services
  return useMutation({
    mutationFn: () => api.DELETE('/medicines/{medicine_id}', { params: { path: { medicine_id: medicineId } } }),
    onSuccess: () => {
      onDeleted()
      removeCachedMedicines(queryClient, ({ id }) => id === medicineId)
      removeOutboxEntries(services, entry => entry.medicineId === medicineId)
      queryClient.invalidateQueries({ queryKey: REFILLS_QUERY_KEY })
    },
  })
}
