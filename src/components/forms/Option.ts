export interface Option<Value> {
  value: Value;
  label: string;
}

export interface ValueProps<Value> {
  value: Value;
  onChange: (value: Value) => void;
}

/** The props of a control that selects one of several options. */
export interface SelectorProps<Value> extends ValueProps<Value> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly Option<Value>[];
}

export function buildOptions<Value>(
  values: readonly Value[],
  getLabel: (value: Value) => string,
): Option<Value>[] {
  return values.map((value) => ({ value, label: getLabel(value) }));
}
