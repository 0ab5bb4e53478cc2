import type { FlashListRef } from '@shopify/flash-list'
import MapPinOff from 'lucide-react-native/icons/map-pin-off'
import SearchX from 'lucide-react-native/icons/search-x'
import { type ReactNode, useRef, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { type NearbyProvider, ProviderCard, type ProviderFilter, useProvidersQuery } from '@/entities/provider'
import { useRootNavigation } from '@/shared/navigation'
import { useServices } from '@/shared/services'
import { EmptyCard, IconLabel, PagedList, Section } from '@/shared/ui'

import { ProviderMap } from './ProviderMap'
import { RADIUS_OPTIONS_KM } from './RadiusMenu'
import { SpecialtyMenu } from './SpecialtyMenu'

interface ProviderResultsProps {
  filter: ProviderFilter
  notice: ReactNode
  onRadiusChange(radiusKm: number): void
  onSpecialtyChange(specialty: string | undefined): void
}

export function ProviderResults({ filter, notice, onRadiusChange, onSpecialtyChange }: ProviderResultsProps) {
  const { t } = useTranslation()
  const { navigate } = useRootNavigation()
  const hasMap = useServices().device.AreaMap !== null
  const listRef = useRef<FlashListRef<NearbyProvider>>(null)
  const [selectedId, setSelectedId] = useState<string>()
  const providersQuery = useProvidersQuery(filter)
  const providers = providersQuery.data ?? []
  const widerRadiusKm = RADIUS_OPTIONS_KM.find(km => km > filter.radius)

  function selectFromMap(providerId: string) {
    setSelectedId(providerId)
    listRef.current?.scrollToIndex({
      index: providers.findIndex(({ id }) => id === providerId),
      viewPosition: 0.5,
      animated: true,
    })
  }

  function renderProvider(provider: NearbyProvider) {
    const isSelected = provider.id === selectedId
    const openProvider = () => navigate('ProviderDetail', { providerId: provider.id })
    return (
      <ProviderCard
        provider={provider}
        isSelected={isSelected}
        onPress={hasMap && !isSelected ? () => setSelectedId(provider.id) : openProvider}
        onOpen={openProvider}
      />
    )
  }

  const total = providersQuery.hasNextPage ? `${providers.length}+` : providers.length
  const header = (
    <>
      {notice}
      <Section
        title={providers.length === 0 ? t('nearby.resultsTitle') : t('nearby.resultCount', { total })}
        action={<SpecialtyMenu filter={filter} onChange={onSpecialtyChange} />}
      >
        {!hasMap && <IconLabel icon={MapPinOff} label={t('nearby.noMap')} />}
      </Section>
    </>
  )
  const emptyAction =
    widerRadiusKm === undefined
      ? { label: t('nearby.changeCenter'), onPress: () => navigate('SearchCenter') }
      : { label: t('nearby.widen', { km: widerRadiusKm }), onPress: () => onRadiusChange(widerRadiusKm) }
  return (
    <>
      <ProviderMap filter={filter} providers={providers} selectedId={selectedId} onSelect={selectFromMap} />
      <PagedList
        key={JSON.stringify(filter)}
        ref={listRef}
        query={providersQuery}
        header={header}
        renderItem={renderProvider}
        emptyState={
          <EmptyCard
            icon={SearchX}
            tone="rose"
            title={t('nearby.emptyTitle', { km: filter.radius })}
            message={t('nearby.emptyMessage')}
            action={emptyAction}
          />
        }
      />
    </>
  )
}
