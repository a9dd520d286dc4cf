import { htmlToText } from '@/services/providers/htmlToText';

test.each([
  ['가<br>나<br/>다<BR />라</br>마', '가\n나\n다\n라\n마'],
  ['가 <br>\r\n 나', '가\n나'],
  ['가<br><br><br><br>나', '가\n\n나'],
  ['가\n\n나', '가\n\n나'],
  ['<p>가</p><p class="note">나</p>', '가\n나'],
  ['가<div>나</div>다', '가\n나\n다'],
  ['<ul><li>가</li>\n<li>나</li></ul>', '가\n나'],
  ['<strong>월</strong>요일 <B>휴무</B>', '월요일 휴무'],
  ['<a href="https://example.test" target=_blank>누리집</a>', '누리집'],
  ['가&nbsp;나 &amp; 다&middot;라 &#48165;', '가 나 & 다·라 밥'],
  ['&lt;br&gt; &amp;lt;', '<br> &lt;'],
])('%j reads %j', (html, text) => {
  expect(htmlToText(html)).toBe(text);
});

test.each([
  '<script>alert(1)</script>',
  '{{name}} $& $1',
  '<오징어 게임>',
  '<A Day in Seoul>',
  '<I Love Busan>',
  '<Brunch>',
  '<A>코스와 <B>코스',
  'R&B',
  'Print&copy&not',
  '폭 < 90cm, 턱 > 2cm',
  '보조 필요_어려움',
])('%j stays as written', (text) => {
  expect(htmlToText(text)).toBe(text);
});
