import { expect, test as baseTest, type Page } from '@playwright/test';

import type { Scenario } from '../../dev/scenarios/scenarios';
import { restrictWebgl } from './restrict-webgl';

export { expect };

/** Every test runs on expo-gl's subset of WebGL, and fails on a console error or a remote request. */
export const test = baseTest.extend({
  page: async ({ page }, runTest) => {
    const errors: string[] = [];
    const remoteUrls: string[] = [];
    page.on('pageerror', (error) => errors.push(error.message));
    page.on('console', (message) => {
      if (message.type() === 'error') {
        errors.push(message.text());
      }
    });
    page.on('request', (request) => {
      const url = new URL(request.url());
      if (url.protocol.startsWith('http') && url.hostname !== 'localhost') {
        remoteUrls.push(url.href);
      }
    });
    // Disconnects Fast Refresh, so that saving a file cannot reload the page during a test.
    await page.routeWebSocket(/localhost/, () => undefined);
    await page.addInitScript(restrictWebgl);

    await runTest(page);

    expect(errors).toEqual([]);
    expect(remoteUrls).toEqual([]);
  },
});

export async function openApp(
  page: Page,
  scenarioName: string,
  { url = '/', ...overrides }: Partial<Scenario> & { url?: string } = {},
) {
  const query = new URLSearchParams({
    scenario: scenarioName,
    overrides: JSON.stringify(overrides),
  });
  await page.goto(`${url}${url.includes('?') ? '&' : '?'}${query}`);
  await page.getByRole('button').first().waitFor();
}

export async function tapButton(page: Page, name: string | RegExp) {
  await page.getByRole('button', { name, exact: true }).tap();
}
