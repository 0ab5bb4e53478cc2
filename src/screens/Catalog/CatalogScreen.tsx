import CalendarDays from 'lucide-react-native/icons/calendar-days'
import MapPinOff from 'lucide-react-native/icons/map-pin-off'
import Upload from 'lucide-react-native/icons/upload'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { useAccountQuery } from '@/entities/account'
import { useCoverageQuery } from '@/entities/address'
import { PACKAGE_CATEGORIES, PackageCard, type PackageCategory, usePackagesQuery } from '@/entities/lab-package'
import { useIsOnline } from '@/shared/api'
import { useRootNavigation } from '@/shared/navigation'
import {
  Chip,
  ChipSelect,
  Icon,
  ListToolbar,
  Notice,
  PagedList,
  Row,
  ScreenFrame,
  SearchField,
  Skeleton,
  SkeletonCards,
  TabHeader,
} from '@/shared/ui'

import { CartBar } from './CartBar'
import { NoResults } from './NoResults'

function CatalogSkeleton() {
  return (
    <SkeletonCards count={4}>
      <Skeleton width="88%" height={12} />
      <Row justify="space-between">
        <Skeleton width="40%" height={20} />
        <Skeleton width={80} height={40} />
      </Row>
    </SkeletonCards>
  )
}

export function CatalogScreen() {
  const { t } = useTranslation()
  const { navigate } = useRootNavigation()
  const isOnline = useIsOnline()
  const [searchQuery, setSearchQuery] = useState('')
  const [category, setCategory] = useState<PackageCategory | null>(null)
  const packagesQuery = usePackagesQuery({ q: searchQuery, category })
  const coverage = useCoverageQuery(useAccountQuery().data?.profile?.pincode ?? null).data
  const categoryOptions = [
    { value: null, label: t('common.all') },
    ...PACKAGE_CATEGORIES.map(value => ({ value, label: t(`catalog.categories.${value}`) })),
  ]

  return (
    <ScreenFrame
      header={
        <TabHeader title={t('catalog.title')}>
          <Chip
            label={t('booking.listTitle')}
            leading={<Icon icon={CalendarDays} size={16} />}
            onPress={() => navigate('Bookings')}
          />
        </TabHeader>
      }
    >
      <ListToolbar>
        <SearchField placeholder={t('catalog.searchPlaceholder')} onSearch={setSearchQuery} />
        <ChipSelect options={categoryOptions} value={category} onChange={setCategory} />
      </ListToolbar>
      <PagedList
        key={`${category}:${searchQuery}`}
        query={packagesQuery}
        skeleton={<CatalogSkeleton />}
        header={
          <>
            {coverage?.isServed === false && (
              <Notice
                tone="amber"
                icon={MapPinOff}
                title={t('address.notServed')}
                message={t('catalog.notServedMessage', { pincode: coverage.pincode })}
              />
            )}
            {isOnline && (
              <Notice
                tone="blue"
                icon={Upload}
                title={t('prescription.promptTitle')}
                message={t('prescription.promptMessage')}
                onPress={() => navigate('Booking', { shouldAddPrescription: true })}
              />
            )}
          </>
        }
        renderItem={labPackage => (
          <PackageCard
            labPackage={labPackage}
            onPress={() => navigate('PackageDetail', { packageId: labPackage.id })}
          />
        )}
        emptyState={
          <NoResults
            searchQuery={searchQuery}
            hasCategory={category !== null}
            onClearCategory={() => setCategory(null)}
          />
        }
      />
      <CartBar />
    </ScreenFrame>
  )
}
