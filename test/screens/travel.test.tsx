import { screen } from '@testing-library/react-native';
import { Polygon } from 'react-native-maps';

import { openRegion, pressButton, pressTab } from './support/actions';
import { setAppState } from './support/device';
import { pressMapFeature, pressPin } from './support/map';
import { renderApp } from './support/renderApp';
import {
  ACCESSIBILITY_TEXT,
  DESCRIPTION,
  MODERATE_PLACE,
  MUSEUM,
  RUNNING_FESTIVAL,
  SAFE_PLACE,
  SIGHT,
  UPCOMING_FESTIVAL,
} from './support/sources';

/** Only Jeju lies south of this latitude. */
const JEJU_MAX_LATITUDE = 33.6;

beforeEach(() => renderApp());

describe('regions', () => {
  test("pressing a region's polygon opens that region", async () => {
    await pressTab('Travel');
    const jejuPolygon = screen
      .UNSAFE_getAllByType(Polygon)
      .find(({ props }) => props.coordinates[0].latitude < JEJU_MAX_LATITUDE);

    await pressMapFeature(jejuPolygon);

    expect(screen.getByRole('heading', { name: 'Jeju' })).toBeOnTheScreen();
    expect(screen.getByText('No sights are listed here.')).toBeOnTheScreen();
  });

  test('the Culture tab replaces sights with cultural facilities', async () => {
    await openRegion('Seoul');
    await pressTab('Culture');

    expect(screen.getByRole('button', { name: MUSEUM.name })).toBeOnTheScreen();
    expect(screen.queryByText(SIGHT.name)).not.toBeOnTheScreen();
  });
});

describe('Sight Detail', () => {
  beforeEach(async () => {
    await openRegion('Seoul');
    await pressButton(SIGHT.name);
  });

  test("shows the source's text verbatim, labelled as not verified", () => {
    expect(screen.getByText(DESCRIPTION)).toBeOnTheScreen();
    expect(screen.getByText(ACCESSIBILITY_TEXT)).toBeOnTheScreen();
    expect(screen.getByText('As provided by the source; not verified.')).toBeOnTheScreen();
  });

  test('lists the restaurant at 700 m but not the one at 900 m', () => {
    expect(screen.getByRole('button', { name: SAFE_PLACE.name })).toHaveAccessibleName(/700 m/);
    expect(screen.queryByText(MODERATE_PLACE.name)).not.toBeOnTheScreen();
  });

  test('a pin on the walking map opens Place Detail', async () => {
    await pressPin(SAFE_PLACE);

    expect(screen.getByRole('heading', { name: SAFE_PLACE.name })).toBeOnTheScreen();
  });
});

describe('festivals', () => {
  const getFestivalNames = () => screen.getAllByText(/축제$/).map((text) => text.props.children);

  async function openFestivals(regionName) {
    await openRegion(regionName);
    await pressTab('Festivals');
  }

  test('only a running festival is listed', async () => {
    await openFestivals('Seoul');

    expect(getFestivalNames()).toEqual([RUNNING_FESTIVAL.name]);
  });

  test('a region without festivals says so', async () => {
    await openFestivals('Busan');

    expect(screen.getByText('No festivals running now.')).toBeOnTheScreen();
  });

  test('the list is re-evaluated when the app resumes on a later day', async () => {
    await openFestivals('Seoul');

    await setAppState('background');
    // setSystemTime fires no timer, as in a suspended app.
    jest.setSystemTime(new Date(`${UPCOMING_FESTIVAL.startDate}T08:00:00`));
    await setAppState('active');

    expect(getFestivalNames()).toEqual([UPCOMING_FESTIVAL.name]);
  });
});
