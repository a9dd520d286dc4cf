import { expect, type Locator, type Page } from '@playwright/test';

type Name = string | RegExp;
type Role = Parameters<Page['getByRole']>[0];

/** Inactive screens stay mounted under `aria-hidden`. */
const ACTIVE_ELEMENT = ':visible:not([aria-hidden="true"] *)';

/** The label of a row or pin is its name, followed by comma-separated details. */
function buildLabelPattern(name: string) {
  return new RegExp(`^${name.replace(/[\\^$.*+?()[\]{}|/]/g, '\\$&')},`);
}

/** Locates the elements of the active screen by role and label. */
export class Screen {
  constructor(readonly page: Page) {}

  getByRole(role: Role, name?: Name) {
    return this.page.getByRole(role, { name, exact: true });
  }

  getButton(name: Name) {
    return this.getByRole('button', name);
  }

  getHeading(name: Name) {
    return this.getByRole('heading', name);
  }

  getChip(name: string) {
    return this.getByRole('checkbox', name);
  }

  getRegionButton(name: string) {
    return this.getByRole('group', 'All regions').getByRole('button', { name });
  }

  getText(text: Name) {
    return this.page.getByText(text, { exact: true }).and(this.page.locator(ACTIVE_ELEMENT));
  }

  /** Locates the value that follows `label`, optionally within `container`. */
  getValue(label: Name, container?: Locator) {
    const labelElement = container?.getByText(label, { exact: true }) ?? this.getText(label);
    return labelElement.locator('xpath=following-sibling::*[1]');
  }

  getBanner(text: Name) {
    return this.getByRole('status').filter({ hasText: text });
  }

  getGauge() {
    return this.getByRole('img', /^Score \d/);
  }

  getPins(label?: Name) {
    return this.getByRole('button', label).and(this.page.locator('[data-pin]'));
  }

  getPin(name: string) {
    return this.getPins(buildLabelPattern(name));
  }

  getRows(label: Name) {
    return this.getButton(label).and(this.page.locator(':not([data-pin])'));
  }

  getRow(name: string) {
    return this.getRows(buildLabelPattern(name));
  }

  getScoredRows() {
    return this.getRows(/, Score \d/);
  }

  /** Asserts that the map shows exactly the pins in `names`, in any order. */
  async expectPins(names: string[]) {
    const getPinNames = () =>
      this.getPins().evaluateAll((pins) => pins.map((pin) => pin.ariaLabel!.split(',')[0]).sort());
    await expect.poll(getPinNames).toEqual([...names].sort());
  }

  /** Compares `names` with the on-screen order: FlashList recycles rows, so DOM order differs. */
  async expectRowOrder(rows: Locator, names: string[]) {
    const getRowNames = () =>
      rows.evaluateAll((elements) =>
        elements
          .sort((a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top)
          .map((row) => row.ariaLabel!.split(',')[0]),
      );
    await expect.poll(getRowNames).toEqual(names);
  }
}
