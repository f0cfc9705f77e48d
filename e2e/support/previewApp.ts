import { randomUUID } from 'node:crypto';
import { expect, type Page } from '@playwright/test';

export interface AccountOptions {
  /** `demo` is pro with history; `free` and `pro` are empty. Each call makes a new account. */
  account?: 'demo' | 'free' | 'pro';
  /** Signs in to the account of an earlier `signIn`, as a second device. */
  subject?: string;
  locale?: 'en' | 'es' | 'hi' | 'ur' | 'ar';
}

export async function openPreview(page: Page, path = '/') {
  // A development bundle connects to Metro's sockets, which the static server lacks.
  await page.routeWebSocket(/\/(?:hot|message)$/, () => undefined);
  await page.addInitScript(
    (apiUrl) => localStorage.setItem('development/api-url', apiUrl),
    process.env.E2E_API_URL!,
  );
  await page.goto(`${process.env.E2E_PREVIEW_URL}${path}`);
}

async function postJson(page: Page, path: string, data: object) {
  return (
    await page.request.post(`${process.env.E2E_API_URL}${path}`, { data, failOnStatusCode: true })
  ).json();
}

/** Opens Home without the account chooser, and returns the account's subject. */
export async function signIn(
  page: Page,
  { account = 'free', subject = randomUUID(), locale = 'en' }: AccountOptions = {},
) {
  const token = await postJson(page, '/dev/identity-token', {
    provider: 'google',
    subject,
    hasDemoData: account === 'demo',
  });
  const profileDefaults = { locale, defaultCurrency: 'USD', timeZone: 'UTC' };
  const credentials = await postJson(page, '/auth/google', { ...token, profileDefaults });
  await openPreview(page);
  await page.evaluate(
    async ({ credentials, isPro, locale }) => {
      await preview.session.restoreAccount();
      await preview.session.signIn(credentials);
      const { api, store, sync } = preview.session.state.getState().account!;
      if (isPro) await api.request('PUT', '/dev/tier', { body: { tier: 'pro' } });
      await store.commitAction(({ now }) => [
        { type: 'updateProfile', fields: { locale }, updatedAt: now },
      ]);
      await sync.syncNow();
    },
    { credentials, isPro: account === 'pro', locale },
  );
  await expect(page.getByRole('tab').first()).toBeVisible();
  return subject;
}

/** Navigates inside the running app, in any language. */
export async function openRoute(page: Page, path: string) {
  await page.evaluate((path) => preview.router.push(path), path);
}

export function findItemId(page: Page, title: string): Promise<string> {
  return page.evaluate((title) => {
    const { items } = preview.session.state.getState().account!.store.state.getState().dataset;
    return [...items.values()].find((item) => item.title === title)!.id;
  }, title);
}

/** Stores mutations built with the actions of `@iou/core`. */
export async function commitMutations(page: Page, mutations: object[]) {
  const result = await page.evaluate(
    (mutations) => preview.session.state.getState().account!.store.commitAction(() => mutations),
    mutations,
  );
  expect(result.isSaved).toBe(true);
}

export function setLocale(page: Page, locale: string) {
  return commitMutations(page, [
    { type: 'updateProfile', fields: { locale }, updatedAt: Date.now() },
  ]);
}

export async function setFontScale(page: Page, fontScale: number) {
  await page.evaluate((fontScale) => preview.controls.setState({ fontScale }), fontScale);
}

export async function setOffline(page: Page, isOffline: boolean) {
  await page.evaluate((isOffline) => preview.controls.setState({ isOffline }), isOffline);
}

/** What the fakes recorded with `type`, such as `share`, `file`, `clipboard` or `url`. */
export function getEffects(page: Page, type: string): Promise<string[]> {
  return page.evaluate(
    (type) =>
      preview.services.effects
        .getState()
        .filter((effect) => effect.type === type)
        .map(({ text }) => text),
    type,
  );
}

/** Presses the topmost visible control with that role and name. */
export async function pressControl(
  page: Page,
  name: string | RegExp,
  role: 'button' | 'radio' | 'tab' = 'button',
) {
  await page.getByRole(role, { name, exact: true }).last().click();
}

export async function allowNotifications(page: Page) {
  await page.evaluate(() => preview.services.notifications.permission.setState('granted'));
}
