import { getOrCreateValue } from '../memoize';

/** Assigns consecutive integer keys to distinct values, so that each value is stored once. */
export class KeyRegistry {
  private readonly keysBySignature = new Map<string | number, number>();

  /** Returns the key of `signature`, and calls `insertRows` with the key if it is new. */
  getOrCreateKey(signature: string | number, insertRows: (key: number) => void): number {
    return getOrCreateValue(this.keysBySignature, signature, () => {
      const key = this.keysBySignature.size + 1;
      insertRows(key);
      return key;
    });
  }
}
