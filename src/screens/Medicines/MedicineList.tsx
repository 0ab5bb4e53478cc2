import { useScrollToTop } from '@react-navigation/native'
import { FlashList, type FlashListRef } from '@shopify/flash-list'
import { type ReactNode, useRef } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

import { getMedicineStatus, type Medicine, MedicineCard, type MedicineStatus } from '@/entities/medicine'
import { RefusedDoseNotices } from '@/features/log-dose'
import { RefillNotice } from '@/features/order-refill'
import { useRootNavigation } from '@/shared/navigation'
import { useNow, useServices } from '@/shared/services'
import { SCREEN_MARGIN, spacing } from '@/shared/theme'
import { Column, Section, useRefreshControl } from '@/shared/ui'

import { WeekCard } from './WeekCard'

export function MedicineList({ medicines, emptyState }: { medicines: Medicine[]; emptyState: ReactNode }) {
  const { t } = useTranslation()
  const { navigate } = useRootNavigation()
  const { queryClient } = useServices()
  const refreshControl = useRefreshControl(() => queryClient.invalidateQueries())
  const listRef = useRef<FlashListRef<Medicine>>(null)
  useScrollToTop(listRef)
  const now = useNow()
  const listByStatus = (status: MedicineStatus) =>
    medicines.filter(medicine => getMedicineStatus(medicine, now) === status)
  const pastMedicines = listByStatus('finished')

  return (
    <FlashList
      ref={listRef}
      tabIndex={0}
      data={[...listByStatus('active'), ...listByStatus('paused'), ...pastMedicines]}
      keyExtractor={medicine => medicine.id}
      renderItem={({ item: medicine }) => (
        <Column gap="md" style={styles.row}>
          {medicine === pastMedicines[0] && <Section title={t('medicine.past')} />}
          <MedicineCard medicine={medicine} onPress={() => navigate('MedicineDetail', { medicineId: medicine.id })} />
        </Column>
      )}
      refreshControl={refreshControl}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
      ListEmptyComponent={
        <Column flex={1} style={styles.row}>
          {emptyState}
        </Column>
      }
      ListHeaderComponent={
        medicines.length === 0 ? null : (
          <Column gap="md" style={styles.row}>
            <WeekCard medicines={medicines} />
            <RefusedDoseNotices />
            {medicines.map(medicine => (
              <RefillNotice key={medicine.id} medicine={medicine} />
            ))}
          </Column>
        )
      }
    />
  )
}

const styles = StyleSheet.create({
  // The bottom padding clears the floating Add button.
  content: { flexGrow: 1, paddingTop: spacing.xs, paddingBottom: 72 },
  row: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: spacing.md },
})
