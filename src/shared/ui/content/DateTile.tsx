import { StyleSheet } from 'react-native'

import { formatWeekday, type TimeInput, toIst } from '@/shared/lib'
import { radius, type Tone, useTheme } from '@/shared/theme'

import { Column } from '../primitives/Flex'
import { Text } from '../primitives/Text'

/** A decorative weekday and day of the month, the size of an IconTile. */
export function DateTile({ time, tone }: { time: TimeInput; tone: Tone }) {
  const { tints } = useTheme()

  return (
    <Column aria-hidden align="center" justify="center" style={[styles.tile, { backgroundColor: tints[tone] }]}>
      <Text variant="caption" weight="medium" color={tone} allowFontScaling={false}>
        {formatWeekday(time)}
      </Text>
      <Text variant="label" weight="bold" color={tone} allowFontScaling={false}>
        {toIst(time).date()}
      </Text>
    </Column>
  )
}

const styles = StyleSheet.create({
  tile: { width: 44, height: 44, borderRadius: radius.control },
})
