import { extractSignInCode, parseEmail } from '@/domain/input/signIn';

test('parseEmail removes spaces and capitals', () => {
  expect(parseEmail(' Zoe.Martin@Example.org ')).toBe('zoe.martin@example.org');
});

test.each(['zoe', 'zoe@example', 'zoe@example,org', 'zoe@@example.org'])(
  'parseEmail returns null for %j',
  (text) => {
    expect(parseEmail(text)).toBeNull();
  },
);

test.each([
  ['123', '123'],
  ['123 456', '123456'],
  ['1234567', '123456'],
  ['Valable 10 minutes : 048213.', '048213'],
])('extractSignInCode reads %j as %s', (text, expected) => {
  expect(extractSignInCode(text)).toBe(expected);
});
