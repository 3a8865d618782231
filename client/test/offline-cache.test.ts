import { answerSeen, KEPT_CHARACTERS, offlineSlice } from '../src/store/offline/slice';
import { signedOut } from '../src/store/session/slice';

const third = (address) => answerSeen({ address, json: 'x'.repeat(KEPT_CHARACTERS / 3 - 10) });
const keptAfter = (actions) =>
  actions.reduce(offlineSlice.reducer, undefined).answers.map(({ address }) => address);

test('when the cache is full, what was seen longest ago goes', () => {
  expect(keptAfter(['a', 'b', 'c', 'a', 'd'].map(third))).toEqual(['d', 'a', 'c']);
});

test('signing out empties the cache', () => {
  expect(keptAfter([third('a'), signedOut()])).toEqual([]);
});

test('the later pages of a list are kept only while there is room', () => {
  const pages = ['units', 'units?cursor=1', 'units?cursor=2', 'units?cursor=3'];
  expect(keptAfter(['booking', ...pages].map(third))).toEqual([pages[0], 'booking', pages[1]]);
});
