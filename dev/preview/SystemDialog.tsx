import type { ReactNode } from 'react'
import { createPortal } from 'react-dom'

interface SystemDialogProps {
  title: string
  confirmLabel: string
  cancelLabel: string
  onConfirm(): void
  onCancel(): void
  children: ReactNode
}

/** A dialog that a phone's operating system would draw. */
export function SystemDialog({ title, confirmLabel, cancelLabel, onConfirm, onCancel, children }: SystemDialogProps) {
  return createPortal(
    <div className="system-dialog" role="dialog" aria-label={title}>
      <form
        onSubmit={event => {
          event.preventDefault()
          onConfirm()
        }}
      >
        <h2>{title}</h2>
        {children}
        <footer>
          <button type="button" onClick={onCancel}>
            {cancelLabel}
          </button>
          <button>{confirmLabel}</button>
        </footer>
      </form>
    </div>,
    document.getElementById('phone') ?? document.body,
  )
}
