import {act} from 'react';

type TimerCallback = (...args: unknown[]) => void;

// React Query, FlatList and React's scheduler update components from timers,
// which can fire between any two steps of a test. The scheduler captures these
// globals when it loads, so this file runs before Testing Library is imported.
for (const name of ['setTimeout', 'setImmediate']) {
  const scheduleCallback = Reflect.get(globalThis, name);
  Reflect.set(globalThis, name, (callback: TimerCallback, ...args: unknown[]) =>
    scheduleCallback(wrapInAct(callback), ...args),
  );
}

function wrapInAct(callback: TimerCallback): TimerCallback {
  return (...args) => {
    // Testing Library turns this flag off while it waits, and act() then warns.
    if (Reflect.get(globalThis, 'IS_REACT_ACT_ENVIRONMENT')) {
      act(() => {
        callback(...args);
      });
    } else {
      callback(...args);
    }
  };
}
