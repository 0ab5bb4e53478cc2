import { type Dose, type DoseGroup, logDoses, type LogStatus, snoozeDoses } from '@/entities/medicine'
import { useServices } from '@/shared/services'
import { showErrorToast } from '@/shared/ui'

/** The actions write to the phone's storage, so they work offline. */
export function useDoseActions() {
  const services = useServices()
  return {
    logDoses: (doses: Dose[], status: LogStatus) => logDoses(services, doses, status).catch(showErrorToast),
    snoozeDoses: (group: DoseGroup) => snoozeDoses(services, group).catch(showErrorToast),
  }
}
