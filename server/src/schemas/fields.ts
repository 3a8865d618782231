import { parseCity } from '@chalet/core/input/city';
import { parseCode } from '@chalet/core/input/code';
import { parseDay, parseInstant } from '@chalet/core/input/date';
import { parseAmount, parseWholeNumber, type Range } from '@chalet/core/input/number';
import { accept, refuse, type Parsed } from '@chalet/core/input/parsed';
import { parsePhone } from '@chalet/core/input/phone';
import { parseOptionalText, parseText } from '@chalet/core/input/text';
import { LIMITS } from '@chalet/core/limits';
import type { ReasonRequest } from '@chalet/core/wire/common';
import Joi from 'joi';
import { NIL } from 'uuid';
import { isId } from '../config/ids';
import type { Paging } from '../services/paging';
import { photoIdOf, UNKNOWN_PHOTO } from '../services/photos/photo-url';

/** Makes a joi rule of a core parser: `Joi.array().custom(rule(parseTiers))`. */
export function rule<Typed, Value>(
  parse: (typed: Typed) => Parsed<Value>,
): Joi.CustomValidator<Typed, Value> {
  return (typed, helpers) => {
    const parsed = parse(typed);
    return parsed.ok ? parsed.value : helpers.error('any.invalid', { problem: parsed.problem });
  };
}

/** `min(0)` hands an empty string to the parser too, which words the refusal. */
export function parsedString<Value>(parse: (typed: string) => Parsed<Value>): Joi.StringSchema {
  return Joi.string().min(0).custom(rule(parse));
}

export function parsedNumber(
  parse: (typed: string | number) => Parsed<number>,
): Joi.AlternativesSchema {
  return Joi.alternatives(Joi.string().min(0), Joi.number().unsafe()).custom(rule(parse));
}

export function text(maxLength: number): Joi.StringSchema {
  return parsedString((typed) => parseText(typed, maxLength)).description(
    `1 to ${maxLength} characters.`,
  );
}

/** May be empty. */
export function optionalText(maxLength: number): Joi.StringSchema {
  return parsedString((typed) => parseOptionalText(typed, maxLength)).description(
    `Up to ${maxLength} characters.`,
  );
}

export function wholeNumber(range: Range): Joi.AlternativesSchema {
  return parsedNumber((typed) => parseWholeNumber(typed, range)).description(
    `A whole number from ${range.min} to ${range.max}.`,
  );
}

/** Riyals in, halalas out. */
export function amount(range?: Partial<Range>): Joi.AlternativesSchema {
  return parsedNumber((typed) => parseAmount(typed, range)).description(
    'Riyals, with two decimals at most.',
  );
}

export function oneOf(values: readonly string[]): Joi.StringSchema {
  return Joi.string().valid(...values);
}

/** Ids are opaque to callers, so a malformed one is simply one that matches no record. */
export const id = Joi.string().custom((typed: string) => (isId(typed) ? typed : NIL));
export const phone = parsedString(parsePhone).description('A Saudi number, in any usual spelling.');
export const code = parsedString(parseCode).description('6 digits.');
export const city = parsedString(parseCity).description('A city key, or its name.');
export const day = parsedString(parseDay).description('A date in Riyadh: YYYY-MM-DD.');
/** Yields a Date. */
export const instant = parsedString(parseInstant).description('ISO 8601, with an offset.');
export const photoUrl = parsedString((url) =>
  photoIdOf(url) ? accept(url) : refuse(UNKNOWN_PHOTO),
).description('A `url` from POST /photos.');

/** Spread into the query schema of a list. */
export const paging = {
  cursor: Joi.string().description('The `nextCursor` of the page before.'),
  limit: wholeNumber({ min: 1, max: LIMITS.largestPageSize }).default(LIMITS.pageSize),
};

export const pageQuery = Joi.object<Paging>(paging);

export const reasonRequest = Joi.object<ReasonRequest>({
  reason: text(LIMITS.reasonLength).required(),
});
