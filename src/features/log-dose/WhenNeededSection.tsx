import { useTranslation } from 'react-i18next'

import { getMedicineAppearance, getMedicineTitle, isTakenWhenNeeded, type Medicine } from '@/entities/medicine'
import { useRootNavigation } from '@/shared/navigation'
import { Button, IconTile, ListCard, ListRow, Section } from '@/shared/ui'

import { LastDoseText } from './LastDoseText'

/** Offers to log a dose of each of `medicines` that is active and has no schedule. */
export function WhenNeededSection({ medicines }: { medicines: Medicine[] }) {
  const { t } = useTranslation()
  const { navigate } = useRootNavigation()
  const whenNeededMedicines = medicines.filter(medicine => medicine.active && isTakenWhenNeeded(medicine))

  if (whenNeededMedicines.length === 0) {
    return null
  }
  return (
    <Section title={t('schedule.whenNeeded')}>
      <ListCard>
        {whenNeededMedicines.map(medicine => (
          <ListRow
            key={medicine.id}
            title={getMedicineTitle(medicine)}
            subtitle={<LastDoseText medicine={medicine} />}
            leading={<IconTile {...getMedicineAppearance(medicine)} />}
            action={
              <Button
                size="small"
                variant="tonal"
                label={t('dose.log')}
                accessibilityLabel={t('dose.logNamed', { name: getMedicineTitle(medicine) })}
                onPress={() => navigate('LogDose', { medicineId: medicine.id })}
              />
            }
          />
        ))}
      </ListCard>
    </Section>
  )
}
