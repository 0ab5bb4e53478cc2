import CalendarDays from 'lucide-react-native/icons/calendar-days'
import MapPin from 'lucide-react-native/icons/map-pin'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { PROVIDER_APPEARANCES, type ProviderType } from '@/entities/provider'
import { listKeys } from '@/shared/lib'
import type { RootStackScreenProps } from '@/shared/navigation'
import {
  ChipSelect,
  Column,
  EmptyState,
  IconButton,
  IconLabel,
  ListToolbar,
  Row,
  Screen,
  ScreenFrame,
  SkeletonCards,
  StackHeader,
  TextButton,
} from '@/shared/ui'

import { PositionFailureNotice } from './PositionFailureNotice'
import { ProviderResults } from './ProviderResults'
import { RadiusMenu } from './RadiusMenu'
import { useSearchCenter } from './useSearchCenter'

const DEFAULT_RADIUS_KM = 5

export function NearbyScreen({ route, navigation }: RootStackScreenProps<'Nearby'>) {
  const { t } = useTranslation()
  const center = useSearchCenter(route.params?.center)
  const [radiusKm, setRadiusKm] = useState(DEFAULT_RADIUS_KM)
  const [type, setType] = useState<ProviderType | null>(null)
  const [specialty, setSpecialty] = useState<string>()
  const openCenterPicker = () => navigation.navigate('SearchCenter')

  function changeType(newType: ProviderType | null) {
    setType(newType)
    setSpecialty(undefined)
  }

  const header = (
    <StackHeader title={t('nearby.title')}>
      <IconButton
        icon={CalendarDays}
        iconSize={20}
        accessibilityLabel={t('appointment.listTitle')}
        onPress={() => navigation.navigate('Appointments')}
      />
      <RadiusMenu radiusKm={radiusKm} onChange={setRadiusKm} />
    </StackHeader>
  )
  const centerRow = (
    <Row>
      <Column flex={1}>
        <IconLabel variant="body" color="text" icon={MapPin} label={center.label} />
      </Column>
      <TextButton label={t('common.change')} onPress={openCenterPicker} />
    </Row>
  )
  const notice = <PositionFailureNotice failure={center.positionFailure} />

  if (center.coordinates === undefined) {
    return (
      <Screen header={header}>
        {centerRow}
        {notice}
        {center.isLoading ? (
          <SkeletonCards />
        ) : (
          <EmptyState
            icon={MapPin}
            title={t('nearby.noCenterTitle')}
            message={t('nearby.noCenterMessage')}
            action={{ label: t('nearby.changeCenter'), onPress: openCenterPicker }}
          />
        )}
      </Screen>
    )
  }
  const typeOptions = [
    { value: null, label: t('common.all') },
    ...listKeys(PROVIDER_APPEARANCES).map(value => ({ value, label: t(`nearby.typeFilters.${value}`) })),
  ]
  return (
    <ScreenFrame header={header}>
      <ListToolbar>
        {centerRow}
        <ChipSelect options={typeOptions} value={type} onChange={changeType} />
      </ListToolbar>
      <ProviderResults
        filter={{ ...center.coordinates, radius: radiusKm, type, specialty }}
        notice={notice}
        onRadiusChange={setRadiusKm}
        onSpecialtyChange={setSpecialty}
      />
    </ScreenFrame>
  )
}
