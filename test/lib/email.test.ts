import { formatEmail } from '@/lib/email';

test('lets a long address wrap before each dot of its name and before the "@"', () => {
  const parts = formatEmail('marie.dupont@mail.example.com').split('\u200B');

  expect(parts).toEqual(['marie', '.dupont', '@mail.example.com']);
});

test('leaves a short address unchanged', () => {
  expect(formatEmail('m.d@example.com')).toBe('m.d@example.com');
});
