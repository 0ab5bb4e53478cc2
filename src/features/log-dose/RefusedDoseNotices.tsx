import CircleAlert from 'lucide-react-native/icons/circle-alert'
import { useTranslation } from 'react-i18next'

import { removeOutboxEntries, useOutboxEntries } from '@/entities/medicine'
import { ApiError } from '@/shared/api'
import { getErrorMessage } from '@/shared/i18n'
import { formatDayAndTime } from '@/shared/lib'
import { useNow, useServices } from '@/shared/services'
import { Notice, TextButton } from '@/shared/ui'

export function RefusedDoseNotices() {
  const { t } = useTranslation()
  const services = useServices()
  const now = useNow()

  return useOutboxEntries()
    .filter(entry => entry.state === 'refused')
    .map(({ doseKey, medicineTitle, log, refusal }) => (
      <Notice
        key={doseKey}
        icon={CircleAlert}
        tone="red"
        title={t('dose.refusedTitle', { name: medicineTitle, time: formatDayAndTime(log.dueAt, now) })}
        message={getErrorMessage(new ApiError(null, refusal))}
        action={
          <TextButton
            color="red"
            label={t('common.close')}
            onPress={() => removeOutboxEntries(services, entry => entry.doseKey === doseKey)}
          />
        }
      />
    ))
}
