import type { SqlConnection } from '@/services/database';
import type { Services } from '@/services/services';

import type { Scenario } from './scenario';

/** Returns `services` with the faults of the `install` and `storage` parameters. The content is already installed. */
export function injectFailures(services: Services, { install, storage }: Scenario): Services {
  const connection = injectStorageFailure(services.connection, storage);
  if (install === undefined) return { ...services, connection };

  const { bundledContent, contentFiles } = services;
  if (install !== 'rebuildFailed')
    contentFiles.listFileNames().forEach((name) => contentFiles.deleteFile(name));
  const manifest = {
    ...bundledContent.manifest,
    contentVersion: bundledContent.manifest.contentVersion + 1,
  };
  const computeMd5 = (): Promise<null> =>
    install === 'stalled' ? new Promise(() => undefined) : Promise.resolve(null);
  return {
    ...services,
    connection,
    bundledContent: { ...bundledContent, manifest },
    contentFiles: { ...contentFiles, computeMd5 },
  };
}

function injectStorageFailure(
  connection: SqlConnection,
  storage: Scenario['storage'],
): SqlConnection {
  switch (storage) {
    case 'full':
      return { ...connection, runStatement: () => Promise.reject(new Error('SQLITE_FULL')) };
    case 'unreadable':
      // Startup reads no lemma, so it succeeds and each screen shows its own error state.
      return {
        ...connection,
        queryRows: (sql, parameters) =>
          sql.includes('lemma')
            ? Promise.reject(new Error('SQLITE_IOERR'))
            : connection.queryRows(sql, parameters),
      };
    case undefined:
      return connection;
  }
}
