import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { flushUpdates } from './clock';
import { emitMapReady, pressPin } from './map';

export async function pressControl(role, name) {
  fireEvent.press(screen.getByRole(role, { name }));
  await flushUpdates();
  emitMapReady();
}

export function pressButton(name) {
  return pressControl('button', name);
}

export function pressTab(name) {
  return pressControl(Platform.OS === 'ios' ? 'button' : 'tab', name);
}

export async function openPlace(place) {
  await pressPin(place);
  await pressButton(place.name);
}

export async function openRegion(name) {
  await pressTab('Travel');
  await pressButton(name);
}

/** Starts and ends on the Map. */
export async function toggleConcern(name) {
  await pressButton(/^My Criteria/);
  await pressControl('switch', name);
  await pressButton('Back');
}

/** Starts and ends on the Map. */
export async function starPlace(place) {
  await openPlace(place);
  await pressButton('Star this place');
  await pressButton('Back');
  await pressButton('Close');
}
