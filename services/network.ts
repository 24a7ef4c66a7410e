export interface NetworkMonitor {
  /** Calls `listener` when the device goes from offline to online. Returns the function that unsubscribes. */
  subscribeToReconnects(listener: () => void): () => void;
}
