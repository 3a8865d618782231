import { ungrouped } from '@chalet/core/input/digits';
import { parsePhone } from '@chalet/core/input/phone';
import { searchKey } from '@chalet/core/input/search-key';
import { sql, type Sql } from '../../config/sql';
import { beginsWords, containsWords } from '../contains-words';

const REFERENCE = /^#?[TB]?(\d+)$/i;
/** The index finds so few letters only at the start of a word, and the messages are too many to read. */
const TWO_LETTERS_AT_MOST = /^[\p{L}\p{N}].?$/u;

/** The ways in which `threads t` can match what an agent typed. */
export function ticketMatches(typed: string): Sql[] {
  const inText = TWO_LETTERS_AT_MOST.test(searchKey(typed)) ? beginsWords : containsWords;
  const matches = [
    sql`t.customer_id IN (SELECT id FROM users WHERE ${containsWords(sql`name_key`, typed)})`,
    sql`t.unit_id IN (SELECT id FROM units WHERE ${containsWords(sql`name_key`, typed)})`,
    sql`t.id IN (SELECT thread_id FROM messages WHERE ${inText(sql`search_key`, typed)})`,
  ];
  const digits = REFERENCE.exec(ungrouped(typed))?.[1];
  if (digits) {
    matches.push(sql`(t.reference = ${`T-${digits}`} OR t.booking_reference = ${`B-${digits}`})`);
  }
  const phone = parsePhone(typed);
  if (phone.ok) {
    matches.push(sql`t.id IN (
      SELECT thread_id FROM thread_seats JOIN users ON users.id = user_id WHERE phone = ${phone.value})`);
  }
  return matches;
}
