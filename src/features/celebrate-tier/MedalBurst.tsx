import { useEffect } from 'react'
import { StyleSheet, View } from 'react-native'
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated'

import { type Tier, TierMedal } from '@/entities/community'
import { type ColorName, radius, useTheme } from '@/shared/theme'

const RAY_PALETTE: ColorName[] = ['primary', 'gold', 'rose', 'teal']
const RAY_COLORS = [...RAY_PALETTE, ...RAY_PALETTE, ...RAY_PALETTE, ...RAY_PALETTE]

export function MedalBurst({ tier }: { tier: Tier }) {
  const { colors } = useTheme()
  const progress = useSharedValue(0)
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [{ scale: progress.get() }, { rotate: `${(progress.get() - 1) * 45}deg` }],
  }))
  // Reanimated skips the spring when the phone asks for reduced motion.
  useEffect(() => progress.set(withSpring(1, { duration: 800, dampingRatio: 0.55 })), [progress])

  return (
    <Animated.View aria-hidden style={[styles.burst, animatedStyle]}>
      {RAY_COLORS.map((color, index) => {
        const transform = [{ rotate: `${(index * 360) / RAY_COLORS.length}deg` }, { translateY: index % 2 ? -66 : -76 }]
        return <View key={index} style={[styles.ray, { backgroundColor: colors[color], transform }]} />
      })}
      <TierMedal tier={tier} diameter={96} />
    </Animated.View>
  )
}

const styles = StyleSheet.create({
  burst: { alignSelf: 'center', alignItems: 'center', justifyContent: 'center', width: 176, height: 176 },
  ray: { position: 'absolute', width: 5, height: 14, borderRadius: radius.pill },
})
