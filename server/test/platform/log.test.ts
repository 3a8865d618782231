import { log } from '../../src/config/log';

test('an error is logged without the code, token, phone or IBAN that it quotes', () => {
  const quoted = [
    '042917',
    'eyJhbGciOiJIUzI1NiJ9.e30.c2ln',
    'ab'.repeat(32),
    '+966 55 123 4567',
    'SA0380000000608010167519',
  ];
  const err = Object.assign(new Error(`Refused: ${quoted.join(', ')}`), { parameters: quoted });
  const write = jest.spyOn(process.stdout, 'write').mockReturnValue(true);
  log.error({ err }, 'adapter failed');
  const [[line]] = write.mock.calls;
  write.mockRestore();

  expect(JSON.parse(String(line)).err.message).toBe(
    `Refused: ${quoted.map(() => '[hidden]').join(', ')}`,
  );
  for (const secret of quoted) expect(line).not.toContain(secret);
});
