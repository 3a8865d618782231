import pino from 'pino';

/** Libraries quote the values they failed on, so phones, codes, IBANs and tokens are masked. */
function masked(text: string): string {
  return text.replace(
    /eyJ[\w.-]+|[\w:-]{60,}|\bSA\d[\dA-Z ]{21,26}|\+?\d(?:[ -]?\d){5,}/g,
    '[hidden]',
  );
}

/** Leaves out an error's other fields, which can hold SQL parameters and whole rows. */
function describeError(error: unknown): object {
  const { name, message = error, code, stack = '' } = Object(error) as NodeJS.ErrnoException;
  return { name, code, message: masked(String(message)), stack: masked(stack) };
}

export const log = pino(
  { serializers: { err: describeError } },
  { write: (line) => process.stdout.write(line) },
);
