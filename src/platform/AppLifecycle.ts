/** Android also reports "background" while a camera, picker or PIN activity is open. */
export type LifecycleState = 'active' | 'inactive' | 'background';

export interface AppLifecycle {
  getState(): LifecycleState;
  /** Returns the unsubscribe function. */
  subscribeToState(listener: (state: LifecycleState) => void): () => void;
}
