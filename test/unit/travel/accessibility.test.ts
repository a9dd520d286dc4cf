import { LANGUAGES } from '@/domain/language';
import { ACCESSIBILITY_TOPICS } from '@/domain/travel/accessibility';
import { stringsIn } from '@/i18n/resources';
import { parseAccessibilityRow } from '@/services/providers/tour/accessibilityRow';

test.each(LANGUAGES)('each of the 28 topics has a distinct label in %s', (language) => {
  const labels = ACCESSIBILITY_TOPICS.map((topic) => stringsIn(language).access.topic[topic]);
  expect(new Set(labels.filter(Boolean)).size).toBe(28);
});

test.each([
  ['en', 'Wheelchair loan'],
  ['ko', '휠체어 대여'],
])("the provider's wheelchair field is labelled as a loan in %s", (language, expected) => {
  const [{ topic }] = parseAccessibilityRow({ wheelchair: '가능' });
  expect(stringsIn(language).access.topic[topic]).toBe(expected);
});

test.each([
  '없음',
  '경사로 없음_시각장애인 편의시설',
  '문 폭 < 80cm & 턱 > 5cm',
  '{{name}} <별관>',
])('the text %j is kept verbatim', (text) => {
  expect(parseAccessibilityRow({ exit: text })).toEqual([{ topic: 'entrance', text }]);
});

test('a row with only blank fields has no notes', () => {
  expect(parseAccessibilityRow({ exit: '', parking: ' ', elevator: null })).toEqual([]);
});

test('a malformed row is null and not an empty list', () => {
  expect(parseAccessibilityRow({ exit: {} })).toBeNull();
});
