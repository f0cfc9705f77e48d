import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import { FakeOverlayHost } from '../../../dev/mobile/fakes/FakeOverlayHost';
import { AppProviders } from '../src/AppProviders';
import { createTestApp, type TestAppOptions } from './createTestApp';

export type TestApp = Awaited<ReturnType<typeof createTestApp>>;

/** Runs pending promises and the timers of the next `durationMs`. Timers are fake. */
export async function advanceTime(durationMs = 0) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Renders the real routes at `url`. `prepareApp` runs before the first render. */
export async function renderApp(
  url: string,
  options: TestAppOptions & { prepareApp?: (app: TestApp) => unknown } = {},
) {
  jest.useFakeTimers();
  const app = await createTestApp(options);
  await options.prepareApp?.(app);
  const overlay = <FakeOverlayHost overlays={app.services.overlays} />;
  const { getPathname, getPathnameWithParams } = renderRouter('./src/app', {
    initialUrl: url,
    wrapper: ({ children }) => (
      <AppProviders services={app.services} session={app.session} overlay={overlay}>
        {children}
      </AppProviders>
    ),
  });
  await advanceTime();
  await advanceTime();
  return { ...app, getPathname, getPathnameWithParams };
}

/** Presses the topmost control with that role and name, and waits for its effects. */
export async function pressControl(name: string | RegExp, role = 'button') {
  fireEvent.press(screen.getAllByRole(role, { name }).at(-1)!);
  await advanceTime();
}

export async function typeText(label: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime();
}

/** Completes the open fake date or time picker. */
export async function pickValue(type: 'date' | 'time', value: string) {
  fireEvent(screen.getByLabelText(`Pick a ${type}`), 'change', { target: { value } });
  await pressControl('Done');
}
