import type { Unsubscribe } from '../../src/types/device';

type Emitter<Event> = {
  addListener(listener: (event: Event) => void): Unsubscribe;
  emitEvent(event: Event): void;
  hasListeners(): boolean;
};

export function createEmitter<Event>(): Emitter<Event> {
  const listeners = new Set<(event: Event) => void>();
  return {
    addListener(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    emitEvent: (event) => listeners.forEach((listener) => listener(event)),
    hasListeners: () => listeners.size > 0,
  };
}
