import { shuffleItems } from '@/domain/random';
import { createSeededRandom } from '@test/builders';

test.each([0, 1 - Number.EPSILON])('a shuffle keeps every item when each draw is %d', (value) => {
  expect(shuffleItems([1, 2, 3], () => value).sort()).toEqual([1, 2, 3]);
});

test('a shuffle reaches every order', () => {
  const getRandomNumber = createSeededRandom();
  const orders = Array.from({ length: 100 }, () => shuffleItems([1, 2, 3], getRandomNumber).join());
  expect(new Set(orders).size).toBe(6);
});
