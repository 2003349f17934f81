import { AppState, type AppStateStatus } from 'react-native';
import type { AppLifecycle, LifecycleState } from '../AppLifecycle';

// iOS can report "unknown" while the app launches.
function convertStatus(status: AppStateStatus): LifecycleState {
  return status === 'active' || status === 'background' ? status : 'inactive';
}

export const appLifecycle: AppLifecycle = {
  getState: () => convertStatus(AppState.currentState),
  subscribeToState(listener) {
    const subscription = AppState.addEventListener('change', status =>
      listener(convertStatus(status)),
    );
    return () => subscription.remove();
  },
};
