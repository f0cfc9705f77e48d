import { processInFrames } from './processInFrames';

beforeEach(() => jest.useFakeTimers());

function startTask() {
  const calls: (number[] | 'complete')[] = [];
  const cancelTask = processInFrames([1, 2, 3], {
    sliceSize: 2,
    processSlice: (slice) => calls.push(slice),
    onComplete: () => calls.push('complete'),
  });
  return { calls, cancelTask };
}

test('processes every slice in order, and then completes', () => {
  const { calls } = startTask();

  jest.runAllTimers();

  expect(calls).toEqual([[1, 2], [3], 'complete']);
});

test('stops after the first slice when it is cancelled at once', () => {
  const { calls, cancelTask } = startTask();

  cancelTask();
  jest.runAllTimers();

  expect(calls).toEqual([[1, 2]]);
});
