export interface ShallowObservable<Value> {
  peek(): Value;
  set(value: Value): void;
  /** Returns a function that removes `listener`. */
  onChange(listener: () => void): () => void;
}

/**
 * Holds a large immutable value. Legend State compares every field of every element when an array
 * is set, even one that is marked opaque.
 */
export function createShallowObservable<Value>(initialValue: Value): ShallowObservable<Value> {
  const listeners = new Set<() => void>();
  let currentValue = initialValue;

  return {
    peek: () => currentValue,
    set(value) {
      currentValue = value;
      listeners.forEach((listener) => listener());
    },
    onChange(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}
