import SearchX from 'lucide-react-native/icons/search-x'
import { useTranslation } from 'react-i18next'

import { useCart } from '@/entities/lab-package'
import { useRootNavigation } from '@/shared/navigation'
import { EmptyState } from '@/shared/ui'

interface NoResultsProps {
  searchQuery: string
  hasCategory: boolean
  onClearCategory(): void
}

export function NoResults({ searchQuery, hasCategory, onClearCategory }: NoResultsProps) {
  const { t } = useTranslation()
  const { navigate } = useRootNavigation()
  const cart = useCart()

  function bookCustomTest() {
    if (searchQuery === '') {
      cart.setCustomTestDraft('')
    } else {
      cart.addCustomTest(searchQuery)
    }
    navigate('Booking')
  }

  const bookLabel = searchQuery === '' ? t('prescription.typeTest') : t('catalog.bookByName')
  return (
    <EmptyState
      icon={SearchX}
      title={t('catalog.noResultsTitle')}
      message={hasCategory ? t('catalog.noCategoryResultsMessage') : t('catalog.noResultsMessage')}
      action={
        hasCategory
          ? { label: t('catalog.searchAll'), onPress: onClearCategory }
          : { label: bookLabel, requiresNetwork: true, onPress: bookCustomTest }
      }
    />
  )
}
