import ListFilter from 'lucide-react-native/icons/list-filter'
import { useTranslation } from 'react-i18next'

import { type ProviderFilter, useSpecialtiesQuery } from '@/entities/provider'
import { useDisclosure } from '@/shared/lib'
import { SelectSheet, TextButton } from '@/shared/ui'

interface SpecialtyMenuProps {
  filter: ProviderFilter
  onChange(specialty: string | undefined): void
}

export function SpecialtyMenu({ filter, onChange }: SpecialtyMenuProps) {
  const { t } = useTranslation()
  const sheet = useDisclosure()
  const { data: specialties = [] } = useSpecialtiesQuery(filter)

  if (specialties.length === 0 && filter.specialty === undefined) {
    return null
  }
  const options = [
    { value: undefined, label: t('nearby.anySpecialty') },
    ...specialties.map(specialty => ({ value: specialty, label: specialty })),
  ]
  return (
    <>
      <TextButton icon={ListFilter} label={filter.specialty ?? t('nearby.anySpecialty')} onPress={sheet.open} />
      <SelectSheet
        disclosure={sheet}
        title={t('nearby.specialtyTitle')}
        options={options}
        value={filter.specialty}
        onChange={onChange}
      />
    </>
  )
}
