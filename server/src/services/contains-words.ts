import { searchKey } from '@chalet/core/input/search-key';
import { joinSql, sql, type Sql } from '../config/sql';

/** `test` gets each word as a LIKE pattern, in which `%` and `_` are plain characters. */
function everyWord(typed: string, test: (word: string) => Sql): Sql {
  const words = searchKey(typed).split(' ');
  return joinSql(
    words.map((word) => test(word.replace(/[\\%_]/g, '\\$&'))),
    ' AND ',
  );
}

/** Whether a column of search keys holds every typed word. */
export function containsWords(column: Sql, typed: string): Sql {
  return everyWord(typed, (word) => sql`${column} LIKE ${`%${word}%`}`);
}

/** Whether every typed word begins a word in a column of search keys. */
export function beginsWords(column: Sql, typed: string): Sql {
  return everyWord(
    typed,
    (word) => sql`(${column} LIKE ${`${word}%`} OR ${column} LIKE ${`% ${word}%`})`,
  );
}
