import { paced } from '../src/lib/paced';

jest.useFakeTimers();

test('a burst runs its first work at once and its last after the pause', () => {
  const [run, done] = [paced(1000), []];
  for (const number of [1, 2, 3]) run(() => done.push(number));
  expect(done).toEqual([1]);

  jest.advanceTimersByTime(5000);
  expect(done).toEqual([1, 3]);
  run(() => done.push(4));
  expect(done).toEqual([1, 3, 4]);
});
