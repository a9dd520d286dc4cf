import { barrierFreeRow, restaurantRow } from '../../dev/sample/rows';
import { extendDefaultData, getPosition } from './support/data';
import { expect, test } from './support/fixtures';
import { activateWithKeyboard } from './support/gestures';

const RESTAURANT = restaurantRow({
  name: '돌담식당',
  ...getPosition(0, 200),
  menu: '짬뽕, 부대찌개',
  hours: '11:00~21:00',
});

test.use({
  // The other specs run with reduced motion. These cover the animated transitions.
  contextOptions: { reducedMotion: 'no-preference' },
  data: extendDefaultData({
    tour: [RESTAURANT],
    barrierFree: [barrierFreeRow(RESTAURANT, { exit: '출입구에 경사로 있음' })],
  }),
});

test('a diner finds a better-scoring dish on the same menu', async ({ app }) => {
  await app.launchAndLoadMap();
  await app.openPlace('돌담식당');
  await expect(app.getValue('Hours')).toHaveText('11:00~21:00');

  await app.openRow('짬뽕');
  await expect(app.getGauge()).toHaveAccessibleName('Score 40, caution');
  await expect(app.getHeading('Scores higher on this menu')).toBeVisible();

  await app.openRow('부대찌개');
  await expect(app.getGauge()).toHaveAccessibleName('Score 72, moderate');
  await expect(
    app.getText('This dish loses the most to sodium: 16 points under General.'),
  ).toBeVisible();
});

test('a diner with hypertension opens the best nearby meal in two taps', async ({ app }) => {
  await app.launchAndLoadMap();
  await app.setCriteria(['Hypertension']);

  await app.getByRole('tab', 'Best dishes').tap();
  await app.getScoredRows().first().tap();

  // 된장찌개 leads under General. The coffee and the bun score higher but are not meals.
  await expect(app.getHeading('비빔밥')).toBeVisible();
  await expect(app.getGauge()).toHaveAccessibleName('Score 82, safe');
});

test.describe('on a Korean-language device', () => {
  test.use({ locale: 'ko-KR' });

  test('a diner with diabetes sees personalised scores', async ({ app }) => {
    await app.launch();
    await app.getButton('계속').click();
    await expect(app.getPin('나물마당')).toHaveAccessibleName(/75점, 안심/);

    await app.getButton('내 기준: 일반').click();
    await expect(app.getText('선택은 이 기기에만 저장돼요')).toBeVisible();
    await app.getByRole('switch', '당뇨').click();
    await app.getButton('뒤로').click();
    await expect(app.getPin('나물마당')).toHaveAccessibleName(/54점, 주의/);

    await app.openPlace('뚝배기집');
    await app.openRow('된장찌개');
    await expect(app.getByRole('img', '86점, 안심')).toBeVisible();
    await expect(app.getByRole('group', '탄수화물')).toContainText(
      /20 g.*점수에는 반영하지 않아요/,
    );
  });
});

test('a traveller browses festivals and sights, then picks a meal nearby', async ({ app }) => {
  await app.launchAndAcceptNotice();
  await app.openRegion('Seoul');
  await app.openTab('Festivals');
  await app.openRow('등불축제');
  await expect(app.getValue('Venue')).toHaveText('서울광장');

  await app.goBack();
  await app.openTab('Sights');
  await app.openRow('덕수궁');
  await expect(app.getText('돌담을 따라 걷는 궁궐이다.')).toBeVisible();
  await app.waitForMapLoad();

  await app.openRow('뚝배기집');
  await app.openRow('된장찌개');
  await expect(app.getText(/^soybean paste stew$/i)).toBeVisible();
  await expect(app.getGauge()).toHaveAccessibleName('Score 80, safe');
});

test('a traveller with access needs reads accessibility text by keyboard alone', async ({
  app,
}) => {
  await app.launch();
  await activateWithKeyboard(app.getButton('Continue'));
  await app.waitForMapLoad();

  await activateWithKeyboard(app.getByRole('tab', 'Places'));
  await expect(app.getButton('Close the list')).toBeFocused();
  await activateWithKeyboard(app.getByRole('radio', 'By distance'));
  await activateWithKeyboard(app.getRow('돌담식당'));
  await expect(app.getValue('Entrance')).toHaveText('출입구에 경사로 있음');
  await expect(app.getText('As provided by the source; not verified.')).toBeVisible();

  await activateWithKeyboard(app.getButton('Back'));
  await activateWithKeyboard(app.getByRole('tab', 'Travel'));
  await activateWithKeyboard(app.getRegionButton('Seoul'));
  await activateWithKeyboard(app.getRow('덕수궁'));
  await expect(app.getValue('Entrance')).toHaveText('정문에 문턱이 없음');
});
