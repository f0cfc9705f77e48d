import { renderApp } from '../../../test/renderApp';

test("replaces the profile's time zone with the device's", async () => {
  const app = await renderApp('/', { profile: { timeZone: 'Asia/Karachi' } });

  expect(app.getDataset().profile?.timeZone).toBe('UTC');
});

test('writes nothing while the time zones are equal', async () => {
  const app = await renderApp('/', { profile: { timeZone: 'UTC' } });

  expect(app.network.requests.map(({ route }) => route)).not.toContain('POST /sync/push');
});
