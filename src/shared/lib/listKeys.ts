/** Object.keys with the keys' type, for a constant lookup table. */
export function listKeys<Key extends string>(table: Record<Key, unknown>): Key[] {
  return Object.keys(table).filter((key): key is Key => key in table)
}
