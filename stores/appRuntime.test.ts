import { QueryObserver } from '@tanstack/react-query';

import { createTestServices } from '@/test/createTestServices';

import { createAppRuntime, USER_QUERY_KEY } from './appRuntime';

it('reads a query again if a commit happens during its first read', async () => {
  const { database, queryClient } = createAppRuntime(await createTestServices());
  const queryFn = jest
    .fn()
    .mockReturnValueOnce(new Promise(() => undefined))
    .mockResolvedValue('after the commit');
  const observer = new QueryObserver(queryClient, { queryKey: [USER_QUERY_KEY], queryFn });
  observer.subscribe(() => undefined);

  await database.runInTransaction(async () => undefined);
  await new Promise(setImmediate);

  expect(observer.getCurrentResult().data).toBe('after the commit');
});
