import { CITIES, CITY_KEYS, type City } from '../cities';
import { accept, refuse, type Parsed } from './parsed';
import { searchKey } from './search-key';

function spellingKey(name: string): string {
  return searchKey(name)
    .replace(/[\s_-]/g, '')
    .replace(/^(al|ال)/, '');
}

const CITY_BY_SPELLING = new Map(
  CITY_KEYS.flatMap((city) => {
    const { ar, en, also = [] } = CITIES[city];
    return [city, ar, en, ...also].map((name): [string, City] => [spellingKey(name), city]);
  }),
);

export function parseCity(typed: string): Parsed<City> {
  const city = CITY_BY_SPELLING.get(spellingKey(typed));
  return city
    ? accept(city)
    : refuse({
        en: 'This city is not on our list of Saudi cities.',
        ar: 'هذه المدينة ليست في قائمة المدن السعودية لدينا.',
      });
}
