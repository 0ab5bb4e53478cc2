import Check from 'lucide-react-native/icons/check'
import Info from 'lucide-react-native/icons/info'
import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import { useTranslation } from 'react-i18next'

import { getMedicineTitle, type Medicine } from '@/entities/medicine'
import { createStylesHook } from '@/shared/theme'
import { Button, Card, Chip, Column, IconLabel, Row, Text, TextButton, TextField } from '@/shared/ui'

import type { ParsedMedicine } from '../model/parsePrescription'
import { DirectionBadges } from './DirectionBadges'

export interface ReviewRow {
  key: string
  name: string
  strength: string
  isConfirmed: boolean
  /** Absent from a row that the user added. */
  parsed?: ParsedMedicine
}

interface ReviewRowCardProps {
  row: ReviewRow
  /** A current medicine of the member with the same name. */
  existingMedicine: Medicine | undefined
  onChange(changes: Partial<ReviewRow>): void
  onRemove(): void
}

export function ReviewRowCard({ row, existingMedicine, onChange, onRemove }: ReviewRowCardProps) {
  const { t } = useTranslation()
  const styles = useStyles()
  const { name, strength, isConfirmed, parsed } = row
  const isFlagged = parsed?.isLowConfidence === true && !isConfirmed
  const suggestedName = name === parsed?.name ? parsed.suggestedName : null
  const editRow = (changes: Partial<ReviewRow>) => onChange({ ...changes, isConfirmed: false })

  return (
    <Card style={isConfirmed && styles.confirmedCard}>
      {isFlagged && <IconLabel variant="body" color="amber" icon={TriangleAlert} label={t('scan.lowConfidence')} />}
      <Row align="flex-start">
        <Column flex={3}>
          <TextField
            label={t('scan.name')}
            value={name}
            maxLength={80}
            autoCorrect={false}
            highlightColor={isFlagged ? 'amber' : undefined}
            onChangeText={text => editRow({ name: text })}
          />
        </Column>
        <Column flex={2}>
          <TextField
            label={t('scan.strength')}
            value={strength}
            maxLength={40}
            autoCorrect={false}
            autoCapitalize="none"
            onChangeText={text => editRow({ strength: text })}
          />
        </Column>
      </Row>
      {suggestedName !== null && (
        <Row wrap>
          <Text color="secondaryText">{t('scan.didYouMean')}</Text>
          <Chip label={suggestedName} onPress={() => editRow({ name: suggestedName })} />
        </Row>
      )}
      {existingMedicine && (
        <IconLabel
          variant="body"
          color="blue"
          icon={Info}
          label={t('scan.alreadyListed', { name: getMedicineTitle(existingMedicine) })}
        />
      )}
      {parsed && (
        <>
          <DirectionBadges medicine={parsed} />
          <Text variant="caption" color="secondaryText">
            {t('scan.readAs', { text: parsed.sourceText })}
          </Text>
        </>
      )}
      <Row justify="space-between">
        <TextButton
          color="secondaryText"
          label={t('scan.remove')}
          accessibilityLabel={t('scan.removeNamed', { name })}
          onPress={onRemove}
        />
        {isConfirmed ? (
          <Button
            size="small"
            variant="tonal"
            icon={Check}
            label={t('scan.confirmed')}
            onPress={() => onChange({ isConfirmed: false })}
          />
        ) : (
          <Button
            size="small"
            label={t('scan.confirm')}
            accessibilityLabel={t('scan.confirmNamed', { name })}
            isDisabled={name.trim() === ''}
            onPress={() => onChange({ isConfirmed: true })}
          />
        )}
      </Row>
    </Card>
  )
}

const useStyles = createStylesHook(({ colors }) => ({
  confirmedCard: { boxShadow: `inset 0 0 0 2px ${colors.primary}` },
}))
