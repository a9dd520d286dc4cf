import { storeRow } from '../../dev/sample/rows';
import { extendDefaultData, getPosition } from './support/data';
import { expect, test } from './support/fixtures';

test('recolours the pins when the criteria change', async ({ app }) => {
  await app.launchAndLoadMap();
  await expect(app.getPin('나물마당')).toHaveAttribute('src', /\/pins\/safe\./);
  await expect(app.getPin('홍등반점')).toHaveAttribute('src', /\/pins\/caution\./);

  await app.setCriteria(['Diabetes']);

  await expect(app.getPin('나물마당')).toHaveAttribute('src', /\/pins\/caution\./);
  await expect(app.getPin('홍등반점')).toHaveAttribute('src', /\/pins\/moderate\./);
});

test('combines several category chips', async ({ app }) => {
  await app.launchAndLoadMap();

  await app.getChip('Bakery').click();
  await app.getChip('Café').click();

  await app.expectPins(['아침결제과', '종이배']);
});

test('limits the pins to starred places under "Starred only"', async ({ app }) => {
  await app.launchAndLoadMap();
  await app.starPlace('홍등반점');

  await app.getChip('Starred only').click();

  await app.expectPins(['홍등반점']);
});

test('lists every place of a shared pin on its card', async ({ app, portal }) => {
  const stores = ['지하식당', '이층식당'].map((name) => storeRow({ name, ...getPosition(0, 0) }));
  portal.setData(extendDefaultData({ stores }));
  await app.launchAndLoadMap();
  await expect(app.getPin('뚝배기집')).toHaveAccessibleName(/2 more places here$/);

  await app.getPin('뚝배기집').click();

  const card = app.getByRole('dialog', '3 places at this pin');
  for (const name of ['뚝배기집', '지하식당', '이층식당']) {
    await expect(card.getByRole('button', { name })).toBeVisible();
  }
});

test('shows a dish hint without scoring the place', async ({ app }) => {
  await app.launchAndLoadMap();

  await app.getPin('옥이네칼국수').click();

  const card = app.getRow('옥이네칼국수');
  await expect(card).toContainText('No menu listed. Its name suggests 칼국수: typically 60');
  await expect(card).toContainText('Not scored');
  await expect(app.getPin('옥이네칼국수')).toHaveAttribute('src', /\/pins\/hint-moderate\./);
});

test('opens the breakdown of a dish hint', async ({ app }) => {
  await app.launchAndLoadMap();
  await app.getPin('옥이네칼국수').click();

  await app.getRow('Suggested by the name, 칼국수').click();

  await expect(app.getGauge()).toHaveAccessibleName('Score 60, moderate');
  await expect(app.getBanner('It may not be on the menu.')).toBeVisible();
});

test('excludes dish hints from the band counts', async ({ app }) => {
  await app.launchAndLoadMap();

  await expect(app.getText(/^\d+ (safe|moderate|caution)$/)).toHaveText([
    '4 safe',
    '0 moderate',
    '1 caution',
  ]);
});
