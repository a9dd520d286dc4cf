import { mapLink, phoneLink, shareText } from '@/domain/places/links';

const PLACE = { name: 'Sol', addressText: '대전 중구 밥길로 1', lat: 36.325, lng: 127.425 };

describe('phoneLink', () => {
  test.each([
    ['02-123-4567', 'tel:021234567'],
    ['042)123-4567', 'tel:0421234567'],
    ['(051) 123-4567', 'tel:0511234567'],
    ['010.1234.5678', 'tel:01012345678'],
    ['0507-1234-5678', 'tel:050712345678'],
    ['0421234567', 'tel:0421234567'],
    ['+82-2-1234-5678', 'tel:+82212345678'],
    ['1588-1234', 'tel:15881234'],
  ])('converts %s to %s', (phoneText, expected) => {
    expect(phoneLink(phoneText)).toBe(expected);
  });

  test.each([
    '02-123-4567~8',
    '02-123-4567, 02-765-4321',
    '안내소 02-123-4567\n매표소 02-765-4321',
    '02-123-4567 (내선 #12)',
  ])('uses only the digits of the first number in %j', (phoneText) => {
    expect(phoneLink(phoneText)).toBe('tel:021234567');
  });

  test.each(['', '없음', '09:00~18:00', '2026-01-05', 'https://example.org/1'])(
    'returns null for %j',
    (phoneText) => {
      expect(phoneLink(phoneText)).toBeNull();
    },
  );
});

describe('mapLink', () => {
  const NAMES = ['솔바람(본점)', '밥&국 #1?', '100% 메밀 + 면', 'a&ll=0,0'];

  test.each([
    ['ios', 'maps:?ll=36.325,127.425&q=Sol'],
    ['android', 'geo:36.325,127.425?q=36.325,127.425(Sol)'],
  ])('uses the system URL scheme on %s', (platform, expected) => {
    expect(mapLink(PLACE, platform)).toBe(expected);
  });

  test.each(NAMES)('encodes %j as a single parameter on iOS', (name) => {
    const { searchParams } = new URL(mapLink({ ...PLACE, name }, 'ios'));
    expect(Object.fromEntries(searchParams)).toEqual({ ll: '36.325,127.425', q: name });
  });

  test.each(NAMES)('encodes %j as a single label on Android', (name) => {
    const [, label] = /^geo:[\d.,]+\?q=[\d.,]+\(([\w%]+)\)$/.exec(
      mapLink({ ...PLACE, name }, 'android'),
    );
    expect(decodeURIComponent(label)).toBe(name);
  });

  test('drops a lone surrogate and keeps a surrogate pair', () => {
    const { searchParams } = new URL(mapLink({ ...PLACE, name: '🍚밥\ud83d' }, 'ios'));
    expect(searchParams.get('q')).toBe('🍚밥');
  });
});

describe('shareText', () => {
  test('contains only the name and the address, unescaped', () => {
    expect(shareText({ ...PLACE, name: '<밥&국>' })).toBe('<밥&국>\n대전 중구 밥길로 1');
  });

  test('falls back to the coordinates when the address is empty', () => {
    expect(shareText({ ...PLACE, addressText: '' })).toBe('Sol\n36.32500, 127.42500');
  });
});
