import { isHiddenFromAccessibility, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';

import { createMemoryStorage } from '../support/memoryStorage';
import { openPlace, pressControl, pressTab, starPlace } from './support/actions';
import { getAnnouncements, setConnection, setLocationPermission } from './support/device';
import { pressPin } from './support/map';
import { renderApp } from './support/renderApp';
import { RUNNING_FESTIVAL, SAFE_PLACE, SIGHT } from './support/sources';

/** The roles that the platform's screen reader presents as pressable. iOS has no trait for tab. */
const PRESSABLE_ROLE = Platform.select({
  ios: /^(button|checkbox|radio|switch)$/,
  android: /^(button|checkbox|radio|switch|tab)$/,
});

/** Pressability sets `onClick` on the host view of every pressable, with or without a role. */
function getPressables() {
  return screen.root
    .findAll(
      ({ type, props }) =>
        ['View', 'Text'].includes(type) && Boolean(props.onClick ?? props.onPress),
    )
    .filter((element) => !isHiddenFromAccessibility(element));
}

/** VoiceOver cannot focus an element inside an accessible ancestor. */
function hasAccessibleAncestor({ parent }) {
  if (!parent) return false;
  return (
    (parent.type === 'View' && parent.props.accessible === true) || hasAccessibleAncestor(parent)
  );
}

function expectAccessiblePressables() {
  const pressables = getPressables();
  expect(pressables.length).toBeGreaterThan(0);
  for (const pressable of pressables) {
    const { accessible, accessibilityLabel, role } = pressable.props;
    expect({
      accessible,
      accessibilityLabel,
      role,
      isNested: hasAccessibleAncestor(pressable),
    }).toEqual({
      accessible: true,
      accessibilityLabel: expect.stringMatching(/\S/),
      role: expect.stringMatching(PRESSABLE_ROLE),
      isNested: false,
    });
  }
}

describe('every pressable has a role and a label', () => {
  test.each([
    ['Map', []],
    ['Places list', ['Places']],
    ['Best dishes list', ['Best dishes']],
    ['Place Detail', ['Places', SAFE_PLACE.name]],
    ['Menu Item Detail', ['Best dishes', '비빔밥']],
    ['My Criteria', [/^My Criteria/]],
    ['Settings', ['Settings', 'Clear saved data']],
    ['Method & Sources', ['Settings', 'Method & Sources']],
    ['Travel', ['Travel']],
    ['Region View', ['Travel', 'Seoul']],
    ['Sight Detail', ['Travel', 'Seoul', SIGHT.name]],
    ['Festival Detail', ['Travel', 'Seoul', 'Festivals', RUNNING_FESTIVAL.name]],
  ])('%s', async (_screenName, controlNames) => {
    await renderApp();
    for (const name of controlNames) await pressControl(/^(button|tab)$/, name);

    expectAccessiblePressables();
  });

  test('first-launch notice', async () => {
    await renderApp({ storage: createMemoryStorage() });

    expectAccessiblePressables();
  });

  test('pin card', async () => {
    await renderApp();
    await pressPin(SAFE_PLACE);

    expectAccessiblePressables();
  });

  test('Starred', async () => {
    await renderApp();
    await starPlace(SAFE_PLACE);
    await pressTab('Starred');

    expectAccessiblePressables();
  });
});

describe('announcements', () => {
  test('a banner is announced when it appears', async () => {
    setLocationPermission(false);
    await renderApp();

    expect(getAnnouncements()).toContain('Location off – pan to search');
  });

  test("the pin card announces the place's name and score", async () => {
    await renderApp();
    await pressPin(SAFE_PLACE);

    expect(getAnnouncements()).toContain(`Selected place, ${SAFE_PLACE.name}, Score 80, safe`);
  });

  test('a banner on a covered screen is not announced', async () => {
    await renderApp();
    await openPlace(SAFE_PLACE);
    await setConnection({ isConnected: false });

    expect(getAnnouncements().filter((text) => text.startsWith('Offline'))).toHaveLength(1);
  });
});

describe('screen reader focus', () => {
  function getFocusedLabel() {
    const [{ props }, eventType] = AccessibilityInfo.sendAccessibilityEvent.mock.lastCall;
    expect(eventType).toBe('focus');
    return props.accessibilityLabel ?? props['aria-label'];
  }

  beforeEach(() => renderApp());

  test('moves into the pin card when it opens', async () => {
    await pressPin(SAFE_PLACE);

    expect(getFocusedLabel()).toBe('Close');
  });

  test('moves into the sheet when a list opens', async () => {
    await pressTab('Places');

    expect(getFocusedLabel()).toBe('Close the list');
  });
});
