import { expect } from '@playwright/test';
import axe from 'axe-core';
import { SEMI } from '../../core/test/fixtures';

export async function placeTruck(page, { lat, lng }, accuracy = 5) {
  await page.context().setGeolocation({ latitude: lat, longitude: lng, accuracy });
}

/**
 * Opens the app as a driver who has already been through set-up.
 * With no `at`, location is denied. `textScale` is the browser's own font size setting.
 */
export async function openApp(page, backend, { truck = SEMI, at, textScale } = {}) {
  await page.context().grantPermissions(at ? ['geolocation'] : []);
  if (at) await placeTruck(page, at);
  if (textScale) {
    const browser = await page.context().newCDPSession(page);
    await browser.send('Page.setFontSizes', { fontSizes: { standard: 16 * textScale } });
  }
  if (truck) {
    const profile = {
      id: 'truck',
      tightMarginHeightM: 0.3,
      tightMarginWidthM: 0.3,
      updatedAt: '2027-01-01T00:00:00Z',
      ...truck,
    };
    await page.addInitScript(
      saved => localStorage.getItem('profile') ?? localStorage.setItem('profile', saved),
      JSON.stringify({ version: 1, state: { profile } }),
    );
  }
  await page.goto(backend.url);
}

export const openTab = (page, name) => page.getByRole('tab', { name }).click();

export async function expectAccessible(page) {
  await page.evaluate(axe.source);
  const { violations } = await page.evaluate(() => window.axe.run());
  const serious = violations.filter(({ impact }) => impact === 'serious' || impact === 'critical');
  expect(
    serious.map(
      ({ id, nodes }) => `${id}: ${nodes.map(node => node.html.slice(0, 200)).join(' | ')}`,
    ),
  ).toEqual([]);
}
