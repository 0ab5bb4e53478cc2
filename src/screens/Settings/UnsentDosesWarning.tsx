export function UnsentDosesWarning() {
  return null
}
