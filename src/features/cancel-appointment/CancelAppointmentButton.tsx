import { useMutation } from '@tanstack/react-query'
import { useTranslation } from 'react-i18next'

import { type Appointment, storeAppointment } from '@/entities/appointment'
import { readBody } from '@/shared/api'
import { useServices } from '@/shared/services'
import { DestructiveButton } from '@/shared/ui'

export function CancelAppointmentButton({ appointment }: { appointment: Appointment }) {
  const { t } = useTranslation()
  const { api, queryClient } = useServices()
  const params = { path: { appointment_id: appointment.id } }
  const cancelAppointment = useMutation({
    mutationFn: () => readBody(api.POST('/appointments/{appointment_id}/cancel', { params })),
    onSuccess: cancelledAppointment => storeAppointment(queryClient, cancelledAppointment),
  })

  return (
    <DestructiveButton
      label={t('appointment.cancel')}
      title={t('appointment.cancelTitle')}
      message={t('appointment.cancelMessage', { name: appointment.provider.name })}
      confirmLabel={t('booking.cancelConfirm')}
      dismissLabel={t('appointment.keep')}
      mutation={cancelAppointment}
    />
  )
}
