/** Assigns consecutive integer keys to distinct values, so that each value is stored once. */
export class KeyRegistry {
  private readonly keysBySignature = new Map<string | number, number>();

  /** Returns the key of `signature`, and calls `insertRows` with the key if it is new. */
  getOrCreateKey(signature: string | number, insertRows: (key: number) => void): number {
    let key = this.keysBySignature.get(signature);
    if (key === undefined) {
      key = this.keysBySignature.size + 1;
      this.keysBySignature.set(signature, key);
      insertRows(key);
    }
    return key;
  }
}
