import { ungrouped } from '@chalet/core/input/digits';
import { parsePhone } from '@chalet/core/input/phone';
import { searchKey } from '@chalet/core/input/search-key';
import { sql, type Sql } from '../../config/sql';
import { beginsWords, containsWords } from '../contains-words';

const REFERENCE = /^#?[TB]?(\d+)$/i;
/** The index finds one or two letters only at the start of a word, and the rows are too many to read. */
const ONLY_SHORT_WORDS = /^([\p{L}\p{N}]\S?( |$))+$/u;

/** The ways in which `threads t` can match what an agent typed. */
export function ticketMatches(typed: string): Sql[] {
  const inText = ONLY_SHORT_WORDS.test(searchKey(typed)) ? beginsWords : containsWords;
  const matches = [
    sql`t.customer_id IN (SELECT id FROM users WHERE ${inText(sql`name_key`, typed)})`,
    sql`t.unit_id IN (SELECT id FROM units WHERE ${inText(sql`name_key`, typed)})`,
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
