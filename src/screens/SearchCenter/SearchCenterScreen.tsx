import Building from 'lucide-react-native/icons/building'
import LocateFixed from 'lucide-react-native/icons/locate-fixed'
import SearchX from 'lucide-react-native/icons/search-x'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import {
  AddressIcon,
  formatLocation,
  type NamedLocation,
  useCitiesQuery,
  useSavedLocationsQuery,
} from '@/entities/address'
import type { RootStackScreenProps } from '@/shared/navigation'
import {
  EmptyCard,
  IconTile,
  ListCard,
  ListRow,
  QueryBoundary,
  Screen,
  SearchField,
  Section,
  StackHeader,
} from '@/shared/ui'

export function SearchCenterScreen({ navigation }: RootStackScreenProps<'SearchCenter'>) {
  const { t } = useTranslation()
  const [searchQuery, setSearchQuery] = useState('')
  const { data: savedLocations = [] } = useSavedLocationsQuery()
  const citiesQuery = useCitiesQuery(searchQuery)
  const chooseCenter = (center: NamedLocation | undefined) => navigation.popTo('Nearby', { center })

  return (
    <Screen header={<StackHeader title={t('nearby.centerTitle')} />}>
      <SearchField placeholder={t('nearby.searchCities')} onSearch={setSearchQuery} />
      {searchQuery === '' && (
        <ListCard>
          <ListRow
            leading={<IconTile icon={LocateFixed} tone="green" />}
            title={t('nearby.deviceLocation')}
            onPress={() => chooseCenter(undefined)}
          />
          {savedLocations.map((location, index) => (
            <ListRow
              key={index}
              leading={<AddressIcon />}
              title={formatLocation(location)}
              onPress={() => chooseCenter(location)}
            />
          ))}
        </ListCard>
      )}
      <Section title={t('nearby.cities')}>
        <QueryBoundary isCompact query={citiesQuery}>
          {cities =>
            cities.length === 0 ? (
              <EmptyCard
                icon={SearchX}
                tone="teal"
                title={t('nearby.noCityTitle')}
                message={t('nearby.noCityMessage')}
              />
            ) : (
              <ListCard>
                {cities.map(city => (
                  <ListRow
                    key={city.city}
                    leading={<IconTile icon={Building} tone="teal" size="small" />}
                    title={formatLocation(city)}
                    onPress={() => chooseCenter(city)}
                  />
                ))}
              </ListCard>
            )
          }
        </QueryBoundary>
      </Section>
    </Screen>
  )
}
