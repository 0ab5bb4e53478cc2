import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
  BottomSheetModal,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet'
import { type ReactNode, useEffect, useRef } from 'react'
import { useTranslation } from 'react-i18next'
import { Keyboard, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import type { Disclosure } from '@/shared/lib'
import { createStylesHook, radius, SCREEN_MARGIN, spacing } from '@/shared/theme'

import { Column } from '../primitives/Flex'
import { Text } from '../primitives/Text'
import { useAndroidBackButton } from './useAndroidBackButton'

export interface SheetProps {
  disclosure: Omit<Disclosure, 'open'>
  title: string
  children?: ReactNode
}

function Backdrop(props: BottomSheetBackdropProps) {
  const { t } = useTranslation()

  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      accessibilityLabel={t('common.close')}
      accessibilityHint=""
    />
  )
}

// The library's own background and handle announce as sliders.
function Background({ style }: BottomSheetBackgroundProps) {
  return <View style={[style, useStyles().background]} />
}

function Handle() {
  return <View style={useStyles().handle} />
}

function OpenSheet({ disclosure, title, children }: SheetProps) {
  const styles = useStyles()
  const insets = useSafeAreaInsets()
  const modalRef = useRef<BottomSheetModal>(null)
  useAndroidBackButton(disclosure.close)
  useEffect(() => {
    Keyboard.dismiss()
    modalRef.current?.present()
  }, [])

  function handleDismiss() {
    // The library also reports the closing animation that follows an unmount, when another sheet may be open.
    if (modalRef.current !== null) {
      disclosure.close()
    }
  }

  return (
    <BottomSheetModal
      ref={modalRef}
      onDismiss={handleDismiss}
      topInset={insets.top + spacing.xxxl}
      backdropComponent={Backdrop}
      backgroundComponent={Background}
      handleComponent={Handle}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
    >
      <BottomSheetScrollView>
        <Column
          role="dialog"
          aria-modal
          aria-label={title}
          gap="md"
          style={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}
        >
          <Text role="heading" variant="title">
            {title}
          </Text>
          {children}
        </Column>
      </BottomSheetScrollView>
    </BottomSheetModal>
  )
}

/** A bottom sheet, mounted only while it is open. It must not contain a text input: forms go on screens. */
export function Sheet(props: SheetProps) {
  return props.disclosure.isOpen ? <OpenSheet {...props} /> : null
}

const useStyles = createStylesHook(({ colors }) => ({
  background: { borderTopLeftRadius: radius.sheet, borderTopRightRadius: radius.sheet, backgroundColor: colors.card },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginVertical: spacing.md,
    borderRadius: radius.pill,
    backgroundColor: colors.divider,
  },
  content: { paddingHorizontal: SCREEN_MARGIN, paddingTop: spacing.xs },
}))
