// A cache that empties itself when it is full.

const MAX_ENTRY_COUNT = 512;

type CacheLookup<Value> = (key: string, computeValue: () => Value) => Value;

export function createBoundedCache<Value>(): CacheLookup<Value> {
  const values = new Map<string, Value>();

  return (key, computeValue) => {
    const cachedValue = values.get(key);
    if (cachedValue !== undefined) return cachedValue;

    const value = computeValue();
    if (values.size >= MAX_ENTRY_COUNT) values.clear();
    values.set(key, value);
    return value;
  };
}
