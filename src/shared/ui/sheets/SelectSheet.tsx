import Circle from 'lucide-react-native/icons/circle'
import CircleCheck from 'lucide-react-native/icons/circle-check'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { MIN_TOUCH_TARGET, spacing } from '@/shared/theme'

import { RowContent } from '../content/ListRow'
import type { SelectOption, SelectProps } from '../controls/select'
import { Icon } from '../primitives/Icon'
import { Touchable } from '../primitives/Touchable'
import { Sheet, type SheetProps } from './Sheet'

interface SheetOption<Value> extends SelectOption<Value> {
  description?: string
  leading?: ReactNode
}

type SelectSheetProps<Value> = SheetProps & SelectProps<Value, SheetOption<Value>>

/** A sheet of radio rows that closes on a choice. `children` go under the rows. */
export function SelectSheet<Value>({ options, value, onChange, children, ...sheetProps }: SelectSheetProps<Value>) {
  function selectValue(newValue: Value) {
    sheetProps.disclosure.close()
    onChange(newValue)
  }

  return (
    <Sheet {...sheetProps}>
      <View role="radiogroup">
        {options.map(option => {
          const isSelected = option.value === value
          return (
            <Touchable
              key={String(option.value)}
              role="radio"
              aria-checked={isSelected}
              onPress={() => selectValue(option.value)}
              style={styles.option}
            >
              <RowContent
                title={option.label}
                subtitle={option.description}
                leading={option.leading}
                trailing={
                  <Icon icon={isSelected ? CircleCheck : Circle} color={isSelected ? 'primary' : 'outline'} size={22} />
                }
              />
            </Touchable>
          )
        })}
      </View>
      {children}
    </Sheet>
  )
}

const styles = StyleSheet.create({
  option: { justifyContent: 'center', minHeight: MIN_TOUCH_TARGET, paddingVertical: spacing.sm },
})
