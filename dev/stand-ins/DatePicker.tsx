import { useState } from 'react'

import type { DatePickerProps } from '@/shared/device'
import { combineIst, getIstDate, toIst } from '@/shared/lib'

import { SystemDialog } from '../preview/SystemDialog'

const INPUT_FORMATS = { date: 'YYYY-MM-DD', time: 'HH:mm' }

export function DatePicker({ mode, value, minimumDate, maximumDate, onConfirm, ...dialogProps }: DatePickerProps) {
  const [text, setText] = useState(toIst(value).format(INPUT_FORMATS[mode]))
  const formatLimit = (limit: Date | undefined) => (limit && mode === 'date' ? getIstDate(limit) : undefined)

  function confirmValue() {
    onConfirm(
      mode === 'date' ? combineIst(text, toIst(value).format(INPUT_FORMATS.time)) : combineIst(getIstDate(value), text),
    )
  }

  return (
    <SystemDialog {...dialogProps} onConfirm={confirmValue}>
      <input
        type={mode}
        aria-label={dialogProps.title}
        required
        autoFocus
        min={formatLimit(minimumDate)}
        max={formatLimit(maximumDate)}
        value={text}
        onChange={event => setText(event.target.value)}
      />
    </SystemDialog>
  )
}
