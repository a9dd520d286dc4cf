import { createI18n } from '@/i18n/createI18n';

const { t } = createI18n('en');

test.each([
  '{{name}}',
  '{{count}}',
  '$t(common.appName)',
  '$& $1 $$',
  '<script>',
  '<오징어 게임>',
  `밥 & "국" 's`,
])('the value %j is inserted verbatim', (name) => {
  expect(t('starred.removed', { name })).toBe(`Removed ${name}`);
});

test('a value that names a later placeholder does not receive its value', () => {
  expect(t('place.hint', { dish: '{{score}}', score: 60 })).toBe(
    'No menu listed. Its name suggests {{score}}: typically 60',
  );
});

test.each([
  ['en', 1, '1 day left'],
  ['en', 2, '2 days left'],
  ['ko', 1, '1일 남음'],
  ['ko', 2, '2일 남음'],
])('the %s plural for a count of %i is %j', (language, count, expected) => {
  expect(createI18n(language).t('travel.daysLeft', { count })).toBe(expected);
});
