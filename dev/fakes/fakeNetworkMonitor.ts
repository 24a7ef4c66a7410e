import type { NetworkMonitor } from '@/services/network';

export class FakeNetworkMonitor implements NetworkMonitor {
  isConnected = true;
  private readonly reconnectListeners = new Set<() => void>();

  disconnect(): void {
    this.isConnected = false;
  }

  reconnect(): void {
    this.isConnected = true;
    this.reconnectListeners.forEach((listener) => listener());
  }

  subscribeToReconnects(listener: () => void): () => void {
    this.reconnectListeners.add(listener);
    return () => this.reconnectListeners.delete(listener);
  }
}
