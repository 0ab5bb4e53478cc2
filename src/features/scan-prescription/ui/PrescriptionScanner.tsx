import { useMutation } from '@tanstack/react-query'
import ScanText from 'lucide-react-native/icons/scan-text'
import { useTranslation } from 'react-i18next'

import { useRootNavigation } from '@/shared/navigation'
import { useServices } from '@/shared/services'
import { Button, EmptyState, Screen, Skeleton, SkeletonCards, StackHeader } from '@/shared/ui'

import { joinRows } from '../model/joinRows'
import { parsePrescription } from '../model/parsePrescription'
import { PhotoCard } from './PhotoCard'
import { PhotoStep } from './PhotoStep'
import { ReviewStep } from './ReviewStep'

export function PrescriptionScanner({ memberId }: { memberId: string }) {
  const { t } = useTranslation()
  const navigation = useRootNavigation()
  const { device } = useServices()
  const recognition = useMutation({
    mutationFn: async (photoUri: string) => parsePrescription(joinRows(await device.recognizeText(photoUri))),
  })
  const enterManually = () => navigation.replace('MedicineEditor', { memberId })
  const header = <StackHeader title={t('scan.title')} />

  if (recognition.isIdle) {
    return <PhotoStep onPhoto={recognition.mutate} onEnterManually={enterManually} />
  }
  if (recognition.isPending) {
    return (
      <Screen header={header}>
        <PhotoCard photoUri={recognition.variables} title={t('scan.reading')} onRetake={recognition.reset} />
        <SkeletonCards count={2}>
          <Skeleton height={40} />
        </SkeletonCards>
      </Screen>
    )
  }
  if (recognition.isSuccess && recognition.data.length > 0) {
    return (
      <ReviewStep
        memberId={memberId}
        photoUri={recognition.variables}
        parsedMedicines={recognition.data}
        onRetake={recognition.reset}
      />
    )
  }
  const footer = (
    <>
      <Button label={t('scan.retake')} onPress={recognition.reset} />
      <Button variant="tonal" label={t('medicine.enterManually')} onPress={enterManually} />
    </>
  )
  return (
    <Screen header={header} footer={footer}>
      <EmptyState icon={ScanText} title={t('scan.unreadableTitle')} message={t('scan.unreadableMessage')} />
    </Screen>
  )
}
