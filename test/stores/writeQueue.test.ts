import { createWriteQueue } from '@/stores/writeQueue';
import { createFakeStorage } from '@test/fakes/fakeStorage';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test.each([
  ['write', 'second'],
  ['deletion', null],
])('a %s made during a slow write of the same key is applied after it', async (_, text) => {
  const storage = createFakeStorage();
  jest.spyOn(storage, 'setItem').mockImplementationOnce(async (key, value) => {
    await new Promise((resolve) => setTimeout(resolve, 100));
    storage.entries.set(key, value);
  });
  const enqueueWrites = createWriteQueue(storage, jest.fn());

  enqueueWrites([['key', 'first']]);
  await jest.advanceTimersByTimeAsync(50);
  enqueueWrites([['key', text]]);
  await jest.advanceTimersByTimeAsync(50);

  expect(await storage.getItem('key')).toBe(text);
});

test('a write that has succeeded is not repeated', async () => {
  const storage = createFakeStorage();
  const setItem = jest.spyOn(storage, 'setItem');
  const enqueueWrites = createWriteQueue(storage, jest.fn());
  await enqueueWrites([['first', 'text']]);
  await enqueueWrites([['second', 'text']]);
  expect(setItem.mock.calls.map(([key]) => key)).toEqual(['first', 'second']);
});
