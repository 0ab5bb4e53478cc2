import CalendarCheck from 'lucide-react-native/icons/calendar-check'
import { useTranslation } from 'react-i18next'

import { CORRECTION_WINDOW_DAYS, type Medicine, useRecentlyTakenDoses } from '@/entities/medicine'
import { DoseList } from '@/features/log-dose'
import { EmptyCard, Section } from '@/shared/ui'

export function RecentDosesSection({ medicine }: { medicine: Medicine }) {
  const { t } = useTranslation()
  const doses = useRecentlyTakenDoses(medicine)

  return (
    <Section title={t('dose.lastDays', { days: CORRECTION_WINDOW_DAYS })}>
      {doses.length === 0 ? (
        <EmptyCard
          icon={CalendarCheck}
          tone="green"
          title={t('dose.noneLogged')}
          message={t('dose.noneLoggedMessage')}
        />
      ) : (
        <DoseList doses={doses} isTitledByTime />
      )}
    </Section>
  )
}
