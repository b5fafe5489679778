export interface Option<Value> {
  value: Value;
  label: string;
}

/** Converts a `{ value: label }` object to options, in its key order. */
export const toOptions = <Value extends string>(labels: Record<Value, string>): Option<Value>[] =>
  (Object.keys(labels) as Value[]).map((value) => ({ value, label: labels[value] }));
