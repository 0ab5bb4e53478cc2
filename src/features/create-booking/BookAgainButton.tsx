import { useMutation } from '@tanstack/react-query'
import { useTranslation } from 'react-i18next'

import type { Booking } from '@/entities/booking'
import { getPackageQueryOptions, type LabPackage, useCart } from '@/entities/lab-package'
import { getRefusal } from '@/shared/api'
import { useRootNavigation } from '@/shared/navigation'
import { useServices } from '@/shared/services'
import { Button, type ButtonProps, showErrorToast, showToast } from '@/shared/ui'

/** Fills the cart with the tests of `booking`, its packages at today's prices, and opens the booking form. */
export function BookAgainButton({ booking, variant }: { booking: Booking; variant?: ButtonProps['variant'] }) {
  const { t } = useTranslation()
  const { api, queryClient } = useServices()
  const navigation = useRootNavigation()
  const cart = useCart()

  async function findPackage(packageId: string): Promise<LabPackage | null> {
    try {
      return await queryClient.query(getPackageQueryOptions(api, packageId))
    } catch (error) {
      if (getRefusal(error)?.errorCode === 'not_found') {
        return null
      }
      throw error
    }
  }

  const loadPackages = useMutation({
    mutationFn: () => Promise.all(booking.packageIds.map(findPackage)),
    onSuccess: packages => {
      if (packages.includes(null)) {
        showToast(t('booking.somePackagesUnavailable'))
      }
      cart.resetCart({
        packages: packages.filter(labPackage => labPackage !== null),
        customTests: booking.customTests,
        // Staff would decline the same prescription again.
        prescriptionFileId: booking.cancelReason === 'quote_declined' ? null : booking.prescriptionFileId,
      })
      navigation.navigate('Booking', {
        memberId: booking.memberId ?? undefined,
        addressId: booking.addressId ?? undefined,
      })
    },
    onError: showErrorToast,
  })

  return (
    <Button
      variant={variant}
      label={t('booking.bookAgain')}
      requiresNetwork
      isPending={loadPackages.isPending}
      onPress={loadPackages.mutate}
    />
  )
}
