import Flashlight from 'lucide-react-native/icons/flashlight'
import FlashlightOff from 'lucide-react-native/icons/flashlight-off'
import Images from 'lucide-react-native/icons/images'
import X from 'lucide-react-native/icons/x'
import { useMutation } from '@tanstack/react-query'
import { useRef, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { ActivityIndicator, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import type { CameraHandle } from '@/shared/device'
import { useRootNavigation } from '@/shared/navigation'
import { useServices } from '@/shared/services'
import { createStylesHook, darkTheme, radius, spacing } from '@/shared/theme'
import { Column, IconButton, LightStatusBar, Row, showErrorToast, Text, Touchable } from '@/shared/ui'

interface CameraStepProps {
  onPhoto(photoUri: string): void
  onPickFromGallery(): void
  onCameraError(): void
}

export function CameraStep({ onPhoto, onPickFromGallery, onCameraError }: CameraStepProps) {
  const { t } = useTranslation()
  const styles = useStyles()
  const insets = useSafeAreaInsets()
  const navigation = useRootNavigation()
  const { CameraView } = useServices().device
  const cameraRef = useRef<CameraHandle>(null)
  const [isTorchOn, setIsTorchOn] = useState(false)
  const capture = useMutation({
    mutationFn: (camera: CameraHandle) => camera.takePhoto(),
    onSuccess: photoUri => onPhoto(photoUri),
    onError: showErrorToast,
  })

  return (
    <View style={styles.screen}>
      <LightStatusBar />
      <CameraView ref={cameraRef} isTorchOn={isTorchOn} onError={onCameraError} />
      <Row gap="xs" style={[styles.bar, { paddingTop: insets.top + spacing.sm }]}>
        <IconButton icon={X} color="onGradient" accessibilityLabel={t('common.close')} onPress={navigation.goBack} />
        <Text role="heading" variant="title" color="onGradient">
          {t('scan.title')}
        </Text>
      </Row>
      <View style={styles.guideFrame} />
      <Column gap="lg" style={[styles.bar, styles.controls, { paddingBottom: insets.bottom + spacing.xl }]}>
        <Column>
          <Text variant="label" color="onGradient" align="center">
            {t('scan.instruction')}
          </Text>
          <Text color="onGradient" align="center">
            {t('scan.privacy')}
          </Text>
        </Column>
        <Row justify="space-around">
          <IconButton
            icon={Images}
            color="onGradient"
            accessibilityLabel={t('scan.gallery')}
            onPress={onPickFromGallery}
          />
          <Touchable
            aria-label={t('scan.takePhoto')}
            disabled={capture.isPending}
            onPress={() => cameraRef.current && capture.mutate(cameraRef.current)}
            style={styles.shutterRing}
          >
            <View style={styles.shutter}>{capture.isPending && <ActivityIndicator aria-hidden />}</View>
          </Touchable>
          <IconButton
            icon={isTorchOn ? Flashlight : FlashlightOff}
            color="onGradient"
            accessibilityLabel={isTorchOn ? t('scan.torchOff') : t('scan.torchOn')}
            onPress={() => setIsTorchOn(!isTorchOn)}
          />
        </Row>
      </Column>
    </View>
  )
}

// The viewfinder is dark in both themes.
const useStyles = createStylesHook(({ colors }) => ({
  screen: { flex: 1, backgroundColor: darkTheme.colors.background },
  bar: { padding: spacing.xs, backgroundColor: `${darkTheme.colors.background}D9` },
  controls: { padding: spacing.lg },
  guideFrame: {
    flex: 1,
    margin: spacing.lg,
    borderWidth: 3,
    borderColor: darkTheme.colors.primary,
    borderRadius: radius.sheet,
    pointerEvents: 'none',
  },
  shutterRing: { padding: spacing.xs, borderWidth: 3, borderColor: colors.onGradient, borderRadius: radius.pill },
  shutter: {
    width: 58,
    height: 58,
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.onGradient,
  },
}))
