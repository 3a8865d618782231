import type { Wording } from '@chalet/core/language';
import type Joi from 'joi';
import { ApiError } from '../errors';

const MOST_FIELDS_NAMED = 20;

const PREFERENCES: Joi.ValidationOptions = {
  abortEarly: false,
  stripUnknown: { objects: true },
  errors: { render: false },
};

/** Core's parsers bring their own words. These are for joi's checks of shape. */
function problemOf({ type, context = {} }: Joi.ValidationErrorItem): Wording {
  const { problem, limit, valids, peers } = context;
  if (problem) return problem as Wording;
  const choices = ((valids ?? peers ?? []) as unknown[]).map(String).join(', ');
  switch (type) {
    case 'any.required':
    case 'string.empty':
      return { en: 'This field is required.', ar: 'هذا الحقل مطلوب.' };
    case 'any.unknown':
      return { en: 'This field does not apply here.', ar: 'هذا الحقل لا ينطبق هنا.' };
    case 'any.only':
      return { en: `Use one of: ${choices}.`, ar: `استخدم إحدى هذه القيم: ${choices}.` };
    case 'object.missing':
      return {
        en: `Give at least one of: ${choices}.`,
        ar: `أرسل واحدًا على الأقل من: ${choices}.`,
      };
    case 'array.max':
    case 'string.max':
      return { en: `Too long: the limit is ${limit}.`, ar: `تجاوزت الحد الأقصى، وهو ${limit}.` };
    case 'array.min':
    case 'object.min':
      return { en: `Give at least ${limit}.`, ar: `أرسل ${limit} على الأقل.` };
    case 'array.unique':
      return { en: 'This entry is repeated.', ar: 'هذا العنصر مكرر.' };
    case 'string.base':
      return { en: 'This must be text.', ar: 'يجب أن تكون القيمة نصًا.' };
    case 'boolean.base':
      return { en: 'This must be true or false.', ar: 'يجب أن تكون القيمة true أو false.' };
    case 'array.base':
      return { en: 'This must be a list.', ar: 'يجب أن تكون القيمة قائمة.' };
    case 'object.base':
      return { en: 'This must be a JSON object.', ar: 'يجب أن تكون القيمة كائن JSON.' };
    default:
      return { en: 'This value has the wrong form.', ar: 'صيغة هذه القيمة غير صحيحة.' };
  }
}

/** A parser's sentence stands alone. One about shape needs the field's name to make sense. */
function headline(detail: Joi.ValidationErrorItem): Wording {
  const { en, ar } = problemOf(detail);
  const field = detail.path.join('.');
  const prefix = field === '' || detail.context?.problem ? '' : `${field}: `;
  return { en: prefix + en, ar: prefix + ar };
}

/** Returns the clean input, without unknown fields, or throws a 400 that names each bad field. */
export function validate<Input>(schema: Joi.ObjectSchema<Input>, given: unknown): Input {
  const { value, error } = schema.validate(given, PREFERENCES);
  const [first] = error?.details ?? [];
  if (!error || !first) return value;
  // Many clients send null for a field that they have no value for.
  const unset = error.details.find(
    ({ path, context }) => path.length === 1 && context?.value === null,
  );
  if (unset) {
    const others = Object.entries(given as object).filter(([field]) => field !== unset.path[0]);
    return validate(schema, Object.fromEntries(others));
  }
  const fields = error.details
    .filter(({ path }) => path.length > 0)
    .slice(0, MOST_FIELDS_NAMED)
    .map((detail) => [detail.path[0], problemOf(detail)]);
  throw new ApiError(400, 'invalid_input', headline(first), Object.fromEntries(fields));
}
