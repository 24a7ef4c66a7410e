import type { SqlConnection } from '@/services/database';
import type { Services } from '@/services/services';

import type { Scenario } from './scenario';

/** Returns `services` with the faults that `scenario` names. The content must be installed. */
export function injectFailures(services: Services, scenario: Scenario): Services {
  return {
    ...injectInstallFailure(services, scenario.install),
    connection: injectStorageFailure(services.connection, scenario.storage),
    TimePicker: scenario.timePicker === 'broken' ? throwInjectedFailure : services.TimePicker,
  };
}

function throwInjectedFailure(): never {
  throw new Error('Injected failure');
}

function createPendingPromise(): Promise<never> {
  return new Promise(() => undefined);
}

/** Bundles a newer content version, whose verification fails or never ends. */
function injectInstallFailure(services: Services, install: Scenario['install']): Services {
  if (install === undefined) return services;
  const { bundledContent, contentFiles } = services;
  if (install !== 'rebuildFailed') {
    contentFiles.listFileNames().forEach((fileName) => contentFiles.deleteFile(fileName));
  }
  const { manifest } = bundledContent;
  return {
    ...services,
    bundledContent: {
      ...bundledContent,
      manifest: { ...manifest, contentVersion: manifest.contentVersion + 1 },
    },
    contentFiles: {
      ...contentFiles,
      computeMd5: install === 'stalled' ? createPendingPromise : throwInjectedFailure,
    },
  };
}

function injectStorageFailure(
  connection: SqlConnection,
  storage: Scenario['storage'],
): SqlConnection {
  // Startup writes nothing and reads no lemma, so it succeeds and each screen shows its own state.
  switch (storage) {
    case 'full':
      return interceptSql(connection, /^\s*(INSERT|REPLACE|UPDATE|DELETE)/, throwInjectedFailure);
    case 'unreadable':
      return interceptSql(connection, /lemma/, throwInjectedFailure);
    case 'stalled':
      return interceptSql(connection, /lemma/, createPendingPromise);
    case 'corrupt':
      return interceptSql(connection, /user_version/, throwInjectedFailure);
    case undefined:
      return connection;
  }
}

function interceptSql(
  connection: SqlConnection,
  pattern: RegExp,
  respond: () => Promise<never>,
): SqlConnection {
  return {
    ...connection,
    queryRows: async (sql, parameters) =>
      pattern.test(sql) ? respond() : connection.queryRows(sql, parameters),
    runStatement: async (sql, parameters) =>
      pattern.test(sql) ? respond() : connection.runStatement(sql, parameters),
  };
}
