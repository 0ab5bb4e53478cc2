export interface SelectOption<Value> {
  value: Value
  label: string
}

export interface SelectProps<Value, Option extends SelectOption<Value> = SelectOption<Value>> {
  options: readonly Option[]
  value: NoInfer<Value> | undefined
  onChange(value: NoInfer<Value>): void
}
