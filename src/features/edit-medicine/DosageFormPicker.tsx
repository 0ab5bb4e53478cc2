import { useFormContext } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import { FORM_APPEARANCES, type MedicineForm, METRIC_UNITS } from '@/entities/medicine'
import { listKeys } from '@/shared/lib'
import { createStylesHook, radius, spacing } from '@/shared/theme'
import { Column, FieldError, Grid, IconTile, Text, Touchable } from '@/shared/ui'

import { DEFAULT_UNITS, type MedicineFormValues } from './formValues'
import { useFormField } from './useFormField'

export function DosageFormPicker() {
  const { t } = useTranslation()
  const styles = useStyles()
  const { setValue } = useFormContext<MedicineFormValues>()
  const form = useFormField('form')
  const unit = useFormField('unit')
  const doses = useFormField('doses')

  function selectForm(newForm: MedicineForm) {
    if (newForm === form.value) {
      return
    }
    const newUnit = DEFAULT_UNITS[newForm]
    form.setValue(newForm)
    unit.setValue(newUnit)
    // "1 tablet" must not silently become "1 ml", nor "14 units" become "14 tablets".
    if (newUnit !== unit.value && (METRIC_UNITS.includes(newUnit) || METRIC_UNITS.includes(unit.value))) {
      setValue(
        'doses',
        doses.value.map(({ time }) => ({ time, quantity: '' })),
      )
    }
  }

  return (
    <Column role="radiogroup" aria-label={t('medicine.form')} gap="xs">
      <Text variant="caption" color="secondaryText">
        {t('medicine.form')}
      </Text>
      <Grid columnCount={3}>
        {listKeys(FORM_APPEARANCES).map(option => (
          <Touchable
            key={option}
            role="radio"
            aria-checked={option === form.value}
            onPress={() => selectForm(option)}
            style={[styles.tile, option === form.value && styles.selectedTile]}
          >
            <IconTile {...FORM_APPEARANCES[option]} size="small" />
            <Text weight="medium" align="center" color={option === form.value ? 'primary' : 'text'}>
              {t(`medicine.forms.${option}`)}
            </Text>
          </Touchable>
        ))}
      </Grid>
      <FieldError message={form.error} />
    </Column>
  )
}

const useStyles = createStylesHook(({ colors }) => ({
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.md,
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: radius.card,
    backgroundColor: colors.card,
  },
  selectedTile: { borderColor: colors.primary, boxShadow: `0 0 0 1px ${colors.primary}` },
}))
