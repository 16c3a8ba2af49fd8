export interface AppLifecycle {
  isInForeground(): boolean;
  /** Calls `listener` when `isInForeground` changes. Returns a function that unsubscribes. */
  subscribe(listener: (isInForeground: boolean) => void): () => void;
}
