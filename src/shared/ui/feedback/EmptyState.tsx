import { View } from 'react-native'

import { createStylesHook, radius, spacing } from '@/shared/theme'

import { Button, type ButtonProps } from '../controls/Button'
import { Column } from '../primitives/Flex'
import { Icon, type IconComponent } from '../primitives/Icon'
import { Text } from '../primitives/Text'

interface EmptyStateProps {
  icon: IconComponent
  title: string
  message: string
  action?: ButtonProps
}

/** Fills a screen or list that has nothing to show. */
export function EmptyState({ icon, title, message, action }: EmptyStateProps) {
  const styles = useStyles()

  return (
    <Column gap="lg" align="center" justify="center" style={styles.container}>
      <View style={styles.ring}>
        <View style={styles.circle}>
          <Icon icon={icon} color="green" size={42} />
        </View>
      </View>
      <Column gap="xs">
        <Text role="heading" variant="title" align="center">
          {title}
        </Text>
        <Text color="secondaryText" align="center">
          {message}
        </Text>
      </Column>
      {action && <Button variant="tonal" {...action} />}
    </Column>
  )
}

const useStyles = createStylesHook(({ colors, tints }) => ({
  container: { flexGrow: 1, paddingHorizontal: spacing.lg, paddingVertical: spacing.xxl },
  ring: {
    padding: spacing.lg,
    borderWidth: 2,
    borderStyle: 'dashed',
    borderColor: colors.divider,
    borderRadius: radius.pill,
  },
  circle: { padding: spacing.xl, borderRadius: radius.pill, backgroundColor: tints.green },
}))
