/** Remembers a result for as long as its argument lives. That is safe because no record or list is ever mutated. */
export function perObject<Key extends object, Value extends object>(
  compute: (key: Key) => Value,
): (key: Key) => Value {
  const results = new WeakMap<Key, Value>();
  return (key) => {
    let value = results.get(key);
    if (!value) results.set(key, (value = compute(key)));
    return value;
  };
}
