export interface EventQueue<Event> {
  emitEvent: (event: Event) => void;
  subscribe: (listener: (event: Event) => void) => () => void;
}

/** Holds events while nothing is subscribed, and delivers them to the next listener. */
export function createEventQueue<Event>(): EventQueue<Event> {
  const listeners = new Set<(event: Event) => void>();
  const pendingEvents: Event[] = [];
  return {
    emitEvent(event) {
      if (listeners.size === 0) {
        pendingEvents.push(event);
      }
      listeners.forEach(listener => listener(event));
    },
    subscribe(listener) {
      listeners.add(listener);
      pendingEvents.splice(0).forEach(event => listener(event));
      return () => listeners.delete(listener);
    },
  };
}
