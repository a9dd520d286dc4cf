import { fireEvent, screen, within } from '@testing-library/react-native';
import { Linking, Platform, Share } from 'react-native';

import {
  openPlace,
  pressButton,
  pressControl,
  pressTab,
  starPlace,
  toggleConcern,
} from './support/actions';
import { flushUpdates } from './support/clock';
import { getPinImages } from './support/map';
import { renderApp } from './support/renderApp';
import { ACCESSIBILITY_TEXT, SAFE_PLACE } from './support/sources';

const EMPTY_STARRED_MESSAGE = 'Tap ☆ on a place to keep it here.';

beforeEach(() => renderApp());

describe('Place Detail', () => {
  beforeEach(() => openPlace(SAFE_PLACE));

  test('shows the name, address and score', () => {
    expect(screen.getByRole('heading', { name: SAFE_PLACE.name })).toBeOnTheScreen();
    expect(screen.getByText(SAFE_PLACE.addressText)).toBeOnTheScreen();
    expect(screen.getByRole('img', { name: 'Score 80, safe' })).toBeOnTheScreen();
  });

  test('lists each menu item with its score or "no nutrition match"', () => {
    expect(screen.getByRole('button', { name: /^비빔밥.*Score 80, safe/ })).toBeOnTheScreen();
    expect(screen.getByText('no nutrition match')).toBeOnTheScreen();
  });

  test('shows the accessibility text verbatim', () => {
    expect(screen.getByText(ACCESSIBILITY_TEXT)).toBeOnTheScreen();
  });

  test('"Open in Maps" uses the URL scheme of the platform', async () => {
    await pressButton('Open in Maps');

    const encodedName = encodeURIComponent(SAFE_PLACE.name);
    const expectedUrl = Platform.select({
      ios: `maps:?ll=37.5665,126.978&q=${encodedName}`,
      android: `geo:37.5665,126.978?q=37.5665,126.978(${encodedName})`,
    });
    expect(Linking.openURL).toHaveBeenCalledWith(expectedUrl);
  });

  test('Call opens a tel: URL', async () => {
    await pressButton('Call');

    expect(Linking.openURL).toHaveBeenCalledWith('tel:021234567');
  });

  test('a URL that no app handles shows a message', async () => {
    Linking.openURL.mockRejectedValueOnce(new Error('No handler for tel:'));
    await pressButton('Call');

    expect(screen.getByText('No app on this device can open that.')).toBeOnTheScreen();
  });

  test('Share sends the name and address without the score', async () => {
    jest.spyOn(Share, 'share').mockResolvedValue({ action: Share.sharedAction });
    await pressButton('Share');

    expect(Share.share).toHaveBeenCalledWith({
      message: `${SAFE_PLACE.name}\n${SAFE_PLACE.addressText}`,
    });
  });
});

describe('Menu Item Detail', () => {
  async function openDish() {
    await openPlace(SAFE_PLACE);
    await pressButton(/^비빔밥, /);
  }

  test("shows a nutrient's amount, ratio, sub-score and weight", async () => {
    await openDish();

    const sodiumTexts = within(screen.getByLabelText('Sodium')).getAllByRole('text');
    expect(sodiumTexts.map((text) => text.props.children)).toEqual(
      [
        ['Sodium', '1,000 mg'],
        ['Ratio to one meal (667 mg)', '1.5'],
        ['Sub-score', '0'],
        ['Weight under General', '1'],
      ].flat(),
    );
  });

  test('shows the lowest score of two concerns and names its concern', async () => {
    await toggleConcern('Hypertension');
    await toggleConcern('Diabetes');
    await openDish();

    expect(screen.getByRole('img', { name: 'Score 57, moderate' })).toBeOnTheScreen();
    expect(screen.getByText('lowest: Hypertension')).toBeOnTheScreen();
  });
});

describe('a starred place', () => {
  async function performRemoveAction() {
    const row = screen.getByRole('button', { name: SAFE_PLACE.name });
    const action = row.props.accessibilityActions.find(({ label }) => label === 'Remove');
    fireEvent(row, 'accessibilityAction', { nativeEvent: { actionName: action.name } });
    await flushUpdates();
  }

  beforeEach(() => starPlace(SAFE_PLACE));

  test('is the only pin under "Starred only"', async () => {
    await pressControl('checkbox', 'Starred only');

    expect(getPinImages()).toEqual({ [SAFE_PLACE.name]: 'safe-starred' });
  });

  test('is listed on the Starred tab with its score', async () => {
    await pressTab('Starred');

    expect(screen.getByRole('button', { name: SAFE_PLACE.name })).toHaveAccessibleName(/Score 80/);
  });

  test("is removed by the screen reader's Remove action", async () => {
    await pressTab('Starred');
    await performRemoveAction();

    expect(screen.getByText(EMPTY_STARRED_MESSAGE)).toBeOnTheScreen();
  });

  test('is restored by Undo', async () => {
    await pressTab('Starred');
    await performRemoveAction();
    await pressButton('Undo');

    expect(screen.getByRole('button', { name: SAFE_PLACE.name })).toBeOnTheScreen();
  });
});
