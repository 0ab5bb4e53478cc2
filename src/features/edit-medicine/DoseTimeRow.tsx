import Minus from 'lucide-react-native/icons/minus'
import Plus from 'lucide-react-native/icons/plus'
import X from 'lucide-react-native/icons/x'
import { useTranslation } from 'react-i18next'
import { TextInput } from 'react-native'

import { type DoseUnit, formatAmount, getTimeAppearance, parseClockTime, parseQuantity } from '@/entities/medicine'
import { formatClockTime, getIstClockTime, useDisclosure } from '@/shared/lib'
import { createStylesHook, MIN_TOUCH_TARGET, radius, spacing, typography } from '@/shared/theme'
import { DateTimePicker, IconButton, IconTile, Row, Text, Touchable } from '@/shared/ui'

import type { MedicineFormValues } from './formValues'

const HALVABLE_UNITS: DoseUnit[] = ['tablet', 'teaspoon', 'ml', 'sachet']

type DoseValues = MedicineFormValues['doses'][number]

interface DoseTimeRowProps {
  dose: DoseValues
  unit: DoseUnit
  onChange(dose: DoseValues): void
  onRemove(): void
}

export function DoseTimeRow({ dose, unit, onChange, onRemove }: DoseTimeRowProps) {
  const { t } = useTranslation()
  const styles = useStyles()
  const timePicker = useDisclosure()
  const time = formatClockTime(dose.time)
  const quantity = parseQuantity(dose.quantity) ?? 0
  const step = HALVABLE_UNITS.includes(unit) ? 0.5 : 1
  const decreasedQuantity = (Math.ceil(quantity / step) - 1) * step
  const increasedQuantity = quantity === 0 ? 1 : (Math.floor(quantity / step) + 1) * step
  const setQuantity = (newQuantity: number) => onChange({ ...dose, quantity: formatAmount(newQuantity, unit) })

  return (
    <Row wrap justify="flex-end" gap="xs" style={styles.row}>
      <Touchable aria-label={t('schedule.changeTime', { time })} onPress={timePicker.open} style={styles.timeButton}>
        <IconTile {...getTimeAppearance(dose.time)} size="small" />
        <Text variant="label">{time}</Text>
      </Touchable>
      <Row gap="none">
        <IconButton
          icon={Minus}
          tone="green"
          iconSize={20}
          accessibilityLabel={t('schedule.decreaseDose', { time })}
          isDisabled={quantity <= step}
          onPress={() => setQuantity(decreasedQuantity)}
        />
        <TextInput
          aria-label={t('schedule.doseAt', { time })}
          value={dose.quantity}
          onChangeText={text => onChange({ ...dose, quantity: text })}
          inputMode="decimal"
          enterKeyHint="done"
          maxLength={7}
          maxFontSizeMultiplier={1.3}
          selectTextOnFocus
          style={[styles.input, dose.quantity === '' && styles.blankInput]}
        />
        <IconButton
          icon={Plus}
          tone="green"
          iconSize={20}
          accessibilityLabel={t('schedule.increaseDose', { time })}
          onPress={() => setQuantity(increasedQuantity)}
        />
        <IconButton
          icon={X}
          color="secondaryText"
          iconSize={18}
          accessibilityLabel={t('schedule.removeTime', { time })}
          onPress={onRemove}
        />
      </Row>
      <DateTimePicker
        disclosure={timePicker}
        mode="time"
        title={t('schedule.timeTitle')}
        value={parseClockTime(dose.time)}
        onConfirm={value => onChange({ ...dose, time: getIstClockTime(value) })}
      />
    </Row>
  )
}

const useStyles = createStylesHook(({ colors }) => ({
  row: { paddingVertical: spacing.sm, marginRight: -spacing.md },
  timeButton: { flexDirection: 'row', flexGrow: 1, alignItems: 'center', gap: spacing.md, minHeight: MIN_TOUCH_TARGET },
  input: {
    width: MIN_TOUCH_TARGET,
    minHeight: MIN_TOUCH_TARGET,
    padding: 0,
    fontFamily: typography.title.fontFamily,
    fontSize: typography.title.fontSize,
    color: colors.text,
    textAlign: 'center',
  },
  blankInput: {
    width: MIN_TOUCH_TARGET - spacing.sm,
    marginHorizontal: spacing.xs,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radius.control,
  },
}))
