import { createSerialQueue } from '../../src/utils/promises';

describe('createSerialQueue', () => {
  test('starts a task only after the previous one has resolved', async () => {
    const enqueue = createSerialQueue();
    const events = [];
    enqueue(async () => {
      await new Promise(resolve => setTimeout(resolve));
      events.push('first resolved');
    });
    await enqueue(() => events.push('second started'));
    expect(events).toEqual(['first resolved', 'second started']);
  });

  test('continues after a task rejects', async () => {
    const enqueue = createSerialQueue();
    const error = new Error('task failed');
    await expect(enqueue(() => Promise.reject(error))).rejects.toBe(error);
    expect(await enqueue(() => 7)).toBe(7);
  });
});
