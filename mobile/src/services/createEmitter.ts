export interface Emitter<TValue> {
  emit: (value: TValue) => void;
  /** Returns the function that unsubscribes `listener`. */
  subscribe: (listener: (value: TValue) => void) => () => void;
}

export function createEmitter<TValue>(): Emitter<TValue> {
  const listeners = new Set<(value: TValue) => void>();
  return {
    emit: (value) => listeners.forEach((listener) => listener(value)),
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
