import { createSyncProgress, sendWithCheckpoints } from './syncProgress';

function buildResponder(checkpoint: string) {
  return async () => ({ isOk: true, data: { checkpoint } }) as const;
}

test('replaces the checkpoint that the server has verified', async () => {
  const progress = createSyncProgress('first');

  await sendWithCheckpoints(progress, buildResponder('second'));

  expect([...progress.checkpoints]).toEqual(['second']);
});

test('keeps the checkpoint of each concurrent request', async () => {
  const progress = createSyncProgress('first');

  await Promise.all([
    sendWithCheckpoints(progress, buildResponder('second')),
    sendWithCheckpoints(progress, buildResponder('third')),
  ]);

  expect([...progress.checkpoints]).toEqual(['second', 'third']);
});

test('keeps the checkpoint of a request that fails', async () => {
  const progress = createSyncProgress('first');
  const failure = { isOk: false, status: null, code: 'timeout' } as const;

  await expect(sendWithCheckpoints(progress, async () => failure)).rejects.toThrow('timeout');

  expect([...progress.checkpoints]).toEqual(['first']);
});
