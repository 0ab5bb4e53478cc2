import type { ComponentType } from 'react'

export interface Clock {
  getNow(): Date
}

export interface TokenStorage {
  /** Resolves to null if no token is stored, and rejects if the keystore cannot be read. */
  readToken(): Promise<string | null>
  writeToken(token: string): Promise<void>
  deleteToken(): Promise<void>
}

export interface NetworkMonitor {
  /** Calls `listener` with the current state and on each change. Returns the unsubscribe function. */
  subscribe(listener: (isOnline: boolean) => void): () => void
}

/** A modal picker that shows IST. It is mounted only while it is open. */
export interface DatePickerProps {
  mode: 'date' | 'time'
  title: string
  confirmLabel: string
  cancelLabel: string
  value: Date
  minimumDate?: Date
  maximumDate?: Date
  onConfirm(value: Date): void
  onCancel(): void
}

export interface CheckoutViewProps {
  checkoutUrl: string
  returnUrl: string
  /** Called when the processor redirects to `returnUrl`. */
  onReturn(): void
  onLoadError(): void
}

export interface CoreDevice {
  appVersion: string
  clock: Clock
  tokenStorage: TokenStorage
  networkMonitor: NetworkMonitor
  hideSplashScreen(): void
  /** Opens this app's page in the phone's settings. */
  openAppSettings(): void
  /** Opens the share sheet for a local PDF. It also resolves if the user cancels. */
  sharePdf(file: { uri: string; fileName: string }): Promise<void>
  DatePicker: ComponentType<DatePickerProps>
  CheckoutView: ComponentType<CheckoutViewProps>
}
