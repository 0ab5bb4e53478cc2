import Check from 'lucide-react-native/icons/check'
import { useEffect } from 'react'
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated'

import { createStylesHook, radius, spacing } from '@/shared/theme'

import { Column } from '../primitives/Flex'
import { Icon } from '../primitives/Icon'
import { Text } from '../primitives/Text'

export function SuccessMark({ title, message }: { title: string; message: string }) {
  const styles = useStyles()
  const scale = useSharedValue(0.4)
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }))
  // Reanimated skips the spring when the phone asks for reduced motion.
  useEffect(() => scale.set(withSpring(1, { duration: 400, dampingRatio: 0.6 })), [scale])

  return (
    <Column align="center" gap="xs" style={styles.container}>
      <Animated.View style={[styles.circle, animatedStyle]}>
        <Icon icon={Check} color="onPrimary" size={44} />
      </Animated.View>
      <Text role="heading" variant="heading" align="center">
        {title}
      </Text>
      <Text color="secondaryText" align="center">
        {message}
      </Text>
    </Column>
  )
}

const useStyles = createStylesHook(({ colors, tints }) => ({
  container: { paddingVertical: spacing.xl },
  circle: {
    margin: spacing.xl,
    padding: 18,
    borderRadius: radius.pill,
    backgroundColor: colors.primary,
    boxShadow: `0 0 0 14px ${tints.green}`,
  },
}))
