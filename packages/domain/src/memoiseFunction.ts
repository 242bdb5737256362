/** Returns a function that calls `createValue` once for each key, for as long as that key exists. */
export function memoiseFunction<Key extends object, Value>(
    createValue: (key: Key) => Value,
): (key: Key) => Value {
    const values = new WeakMap<Key, Value>()
    return (key) => {
        const value = values.get(key) ?? createValue(key)
        values.set(key, value)
        return value
    }
}
