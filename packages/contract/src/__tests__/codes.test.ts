import { routes } from '../routes.ts';

it('reads a one-time code typed in Persian digits', () => {
  const input = { email: 'ada@example.com', code: '۰۱۲ ۷۸۹' };

  expect(routes.verifyCode.input.parse(input).code).toBe('012789');
});

it('reads a join code typed with Arabic digits', () => {
  const input = { code: 'ac٣-٤٦d', displayName: 'Ada' };

  expect(routes.joinGroup.input.parse(input).code).toBe('AC346D');
});
