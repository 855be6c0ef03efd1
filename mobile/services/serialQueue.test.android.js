import { createSerialQueue } from './serialQueue';

test('a task waits for the one before it, and runs though that one fails', async () => {
  const enqueue = createSerialQueue();
  let fail;
  const first = enqueue(() => new Promise((_resolve, reject) => (fail = reject)));
  const task = jest.fn(() => 'done');
  const second = enqueue(task);
  await new Promise(setImmediate);
  expect(task).not.toHaveBeenCalled();

  fail(new Error('full'));
  await expect(first).rejects.toThrow('full');
  expect(await second).toBe('done');
});
