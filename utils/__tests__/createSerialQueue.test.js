import { createSerialQueue } from '../createSerialQueue';

test('starts a task only after the previous one has finished', async () => {
  const enqueueTask = createSerialQueue();
  const events = [];

  enqueueTask(async () => {
    await new Promise((resolve) => setImmediate(resolve));
    events.push('first ended');
  });
  await enqueueTask(() => events.push('second started'));

  expect(events).toEqual(['first ended', 'second started']);
});

test('rejects for a failed task and still runs the next one', async () => {
  const enqueueTask = createSerialQueue();
  const error = new Error('task failed');

  const results = await Promise.allSettled([enqueueTask(() => Promise.reject(error)), enqueueTask(() => 42)]);

  expect(results).toEqual([
    { status: 'rejected', reason: error },
    { status: 'fulfilled', value: 42 },
  ]);
});
