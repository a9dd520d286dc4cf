import { fireEvent, screen } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';

import { openPlace, pressButton, pressControl, pressTab, toggleConcern } from './support/actions';
import { flushUpdates } from './support/clock';
import { pressHardwareBack } from './support/device';
import { getPinImages, panMap, pressPin } from './support/map';
import { renderApp } from './support/renderApp';
import {
  BAKERY,
  BUSAN,
  CAFE,
  CAUTION_PLACE,
  MODERATE_PLACE,
  SAFE_PLACE,
  UNMATCHED_PLACE,
} from './support/sources';

beforeEach(() => renderApp());

describe('pins', () => {
  test('each place has the pin of its band', () => {
    expect(getPinImages()).toEqual({
      [SAFE_PLACE.name]: 'safe',
      [MODERATE_PLACE.name]: 'moderate',
      [CAUTION_PLACE.name]: 'caution',
      [UNMATCHED_PLACE.name]: 'unscored',
      [CAFE.name]: 'unscored',
      [BAKERY.name]: 'unscored',
    });
  });

  test('turning on Hypertension recolours the pins', async () => {
    await toggleConcern('Hypertension');

    expect(getPinImages()).toMatchObject({
      [SAFE_PLACE.name]: 'moderate',
      [MODERATE_PLACE.name]: 'caution',
    });
  });

  test('"Search this area" appears after a pan and loads the new area', async () => {
    expect(screen.queryByText('Search this area')).not.toBeOnTheScreen();

    await panMap(BUSAN);
    await pressButton('Search this area');

    expect(screen.getByText('No listed places here.')).toBeOnTheScreen();
  });
});

describe('filters', () => {
  test('the Café chip leaves only café pins', async () => {
    await pressControl('checkbox', 'Café');

    expect(screen.getByRole('checkbox', { name: 'Café' })).toBeChecked();
    expect(Object.keys(getPinImages())).toEqual([CAFE.name]);
  });

  test('two chips leave the pins of both categories', async () => {
    await pressControl('checkbox', 'Café');
    await pressControl('checkbox', 'Bakery');

    expect(getPinImages()).toEqual({ [CAFE.name]: 'unscored', [BAKERY.name]: 'unscored' });
  });

  test('a search for a dish leaves only the places that serve it', async () => {
    fireEvent.changeText(screen.getByLabelText('Search places or dishes'), '볶음밥');
    await flushUpdates();

    expect(Object.keys(getPinImages())).toEqual([MODERATE_PLACE.name]);
  });
});

describe('sheets', () => {
  test('a pin opens a card with the name, score, band, category and distance', async () => {
    await pressPin(MODERATE_PLACE);

    expect(screen.getByRole('button', { name: MODERATE_PLACE.name })).toHaveAccessibleName(
      /Score 55, moderate.*Restaurant · 200 m/,
    );
  });

  test('the card of a place with no matching dish says "Not scored"', async () => {
    await pressPin(UNMATCHED_PLACE);

    expect(screen.getByText('Not scored')).toBeOnTheScreen();
  });

  test('the Places list is ordered by score', async () => {
    await pressTab('Places');

    const rows = screen.getAllByRole('button', { name: /Score \d+/ });
    expect(rows.map((row) => row.props.accessibilityLabel)).toEqual([
      expect.stringContaining(SAFE_PLACE.name),
      expect.stringContaining(MODERATE_PLACE.name),
      expect.stringContaining(CAUTION_PLACE.name),
    ]);
  });
});

if (Platform.OS === 'android') {
  describe('the hardware back button', () => {
    beforeEach(() => {
      jest.spyOn(BackHandler, 'exitApp').mockImplementation(() => {});
    });

    test('closes the pin card', async () => {
      await pressPin(SAFE_PLACE);
      await pressHardwareBack();

      expect(screen.queryByText(SAFE_PLACE.name)).not.toBeOnTheScreen();
      expect(BackHandler.exitApp).not.toHaveBeenCalled();
    });

    test('closes the Places list', async () => {
      await pressTab('Places');
      await pressHardwareBack();

      expect(screen.queryByText(SAFE_PLACE.name)).not.toBeOnTheScreen();
      expect(BackHandler.exitApp).not.toHaveBeenCalled();
    });

    test('returns from Place Detail to the open pin card', async () => {
      await openPlace(SAFE_PLACE);
      await pressHardwareBack();

      expect(screen.getByText('Selected place')).toBeOnTheScreen();
    });

    test('exits the app when no sheet is open', async () => {
      await pressHardwareBack();

      expect(BackHandler.exitApp).toHaveBeenCalledTimes(1);
    });
  });
}
