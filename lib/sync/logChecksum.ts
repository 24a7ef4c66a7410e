const FNV_OFFSET_BASIS = 0x811c9dc5;
const FNV_PRIME = 0x01000193;

export const EMPTY_LOG_CHECKSUM = 0;

/**
 * A log checksum identifies a set of review logs, whatever their order: it is the XOR of the 32-bit
 * FNV-1a hashes of their ids. It is stored in iCloud, so the algorithm is permanent.
 */
export function addLogToChecksum(logChecksum: number, logId: string): number {
  let hash = FNV_OFFSET_BASIS;
  for (let index = 0; index < logId.length; index += 1) {
    hash = Math.imul(hash ^ logId.charCodeAt(index), FNV_PRIME);
  }
  return (logChecksum ^ hash) >>> 0;
}

export function computeLogChecksum(logs: { id: string }[]): number {
  return logs.reduce((checksum, log) => addLogToChecksum(checksum, log.id), EMPTY_LOG_CHECKSUM);
}
