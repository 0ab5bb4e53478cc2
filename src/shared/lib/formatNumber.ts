const numberFormat = new Intl.NumberFormat('en-IN', { maximumFractionDigits: 2 })
const twoDecimalFormat = new Intl.NumberFormat('en-IN', { minimumFractionDigits: 2 })

/** "1,24,500" */
export function formatNumber(value: number): string {
  return numberFormat.format(value)
}

/** "₹1,499", or "₹1,499.50" */
export function formatRupees(amountPaise: number): string {
  const rupees = amountPaise / 100
  return `₹${Number.isInteger(rupees) ? formatNumber(rupees) : twoDecimalFormat.format(rupees)}`
}
