export interface FieldBinding<Value> {
  /** The input's dotted path. It matches an error's `field` and a dimension's `id`. */
  fieldId: string;
  value: Value;
  onChange: (value: Value) => void;
}

/**
 * Returns a function that gives a field's props for one key of `values`.
 * `pathPrefix` locates a nested object, as in `segments.2.`.
 */
export function bindFields<Values>(
  values: Values,
  onChange: (values: Values) => void,
  pathPrefix = '',
): <Key extends keyof Values & string>(key: Key) => FieldBinding<Values[Key]> {
  return (key) => ({
    fieldId: pathPrefix + key,
    value: values[key],
    onChange: (value) => onChange({ ...values, [key]: value }),
  });
}
