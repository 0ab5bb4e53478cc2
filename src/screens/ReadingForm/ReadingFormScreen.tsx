import { useTranslation } from 'react-i18next'

import { useSelectMetric } from '@/entities/health-sample'
import { useSelectedMemberQuery } from '@/entities/member'
import { ReadingForm } from '@/features/edit-reading'
import type { HealthMetric } from '@/shared/device'
import type { RootStackScreenProps } from '@/shared/navigation'
import { QueryScreen, showToast } from '@/shared/ui'

export function ReadingFormScreen({ route, navigation }: RootStackScreenProps<'ReadingForm'>) {
  const { t } = useTranslation()
  const memberQuery = useSelectedMemberQuery()
  const selectMetric = useSelectMetric()

  function handleSaved(metric: HealthMetric) {
    selectMetric(metric)
    showToast(t('health.form.saved'))
    navigation.goBack()
  }

  return (
    <QueryScreen query={memberQuery} title={t('health.addReading')}>
      {member => <ReadingForm member={member} initialMetric={route.params.metric} onSaved={handleSaved} />}
    </QueryScreen>
  )
}
