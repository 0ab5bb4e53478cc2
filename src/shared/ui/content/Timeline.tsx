import Check from 'lucide-react-native/icons/check'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { createStylesHook, radius, spacing } from '@/shared/theme'

import { Column, Row } from '../primitives/Flex'
import { Icon } from '../primitives/Icon'
import { Text } from '../primitives/Text'
import { Card } from './Card'

export interface TimelineStep {
  title: string
  detail: string
  isComplete: boolean
}

export function Timeline({ steps }: { steps: TimelineStep[] }) {
  const { t } = useTranslation()
  const styles = useStyles()

  return (
    <Card style={styles.card}>
      {steps.map(({ title, detail, isComplete }, index) => {
        const nextStep = steps[index + 1]
        const isCurrent = isComplete && !nextStep?.isComplete
        const statusLabel = isComplete ? t('common.stepComplete') : t('common.stepPending')
        return (
          <Row
            key={title}
            accessible
            role="group"
            aria-label={`${title}, ${statusLabel}, ${detail}`}
            gap="md"
            align="stretch"
          >
            <Column align="center">
              <View style={[styles.marker, isComplete && styles.completeMarker, isCurrent && styles.currentMarker]}>
                {isComplete && <Icon icon={Check} color="onPrimary" size={14} />}
              </View>
              {nextStep && <View style={[styles.connector, nextStep.isComplete && styles.completeConnector]} />}
            </Column>
            <Column flex={1} style={nextStep && styles.stepText}>
              <Text variant="label" color={isComplete ? 'text' : 'secondaryText'}>
                {title}
              </Text>
              <Text variant="caption" color="secondaryText">
                {detail}
              </Text>
            </Column>
          </Row>
        )
      })}
    </Card>
  )
}

const useStyles = createStylesHook(({ colors, tints }) => ({
  card: { gap: 0 },
  marker: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: colors.outline,
    borderRadius: radius.pill,
  },
  completeMarker: { borderColor: colors.primary, backgroundColor: colors.primary },
  currentMarker: { boxShadow: `0 0 0 4px ${tints.green}` },
  connector: { flex: 1, width: 2, backgroundColor: colors.divider },
  completeConnector: { backgroundColor: colors.primary },
  stepText: { paddingBottom: spacing.lg },
}))
