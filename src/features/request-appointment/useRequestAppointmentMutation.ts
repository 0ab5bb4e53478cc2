import { useMutation } from '@tanstack/react-query'

import { APPOINTMENTS_QUERY_KEY, storeAppointment } from '@/entities/appointment'
import { getRefusal, readBody, type Schemas, useIdempotencyHeader } from '@/shared/api'
import { useRootNavigation } from '@/shared/navigation'
import { useServices } from '@/shared/services'
import { showErrorToast } from '@/shared/ui'

export function useRequestAppointmentMutation() {
  const { api, queryClient } = useServices()
  const navigation = useRootNavigation()
  const header = useIdempotencyHeader()

  return useMutation({
    mutationFn: (body: Schemas['AppointmentInput']) =>
      readBody(api.POST('/appointments', { body, params: { header } })),
    onSuccess: appointment => {
      storeAppointment(queryClient, appointment)
      navigation.replace('Appointment', { appointmentId: appointment.id })
    },
    onError: error => {
      const refusal = getRefusal(error)
      // After a timeout the slots stay as they are, so that Retry can send the same one.
      if (refusal !== null) {
        queryClient.invalidateQueries({ queryKey: APPOINTMENTS_QUERY_KEY })
      }
      if (refusal?.errorCode === 'appointment_already_created') {
        showErrorToast(error)
        navigation.replace('Appointment', { appointmentId: String(refusal.params.appointmentId) })
      }
    },
  })
}
