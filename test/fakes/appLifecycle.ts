import type {
  AppLifecycle,
  LifecycleState,
} from '../../src/platform/AppLifecycle';

interface FakeAppLifecycle extends AppLifecycle {
  setState(state: LifecycleState): void;
}

export function createFakeAppLifecycle(): FakeAppLifecycle {
  let currentState: LifecycleState = 'active';
  const listeners = new Set<(state: LifecycleState) => void>();
  return {
    getState: () => currentState,
    setState(state) {
      currentState = state;
      [...listeners].forEach(listener => listener(state));
    },
    subscribeToState(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
  };
}
