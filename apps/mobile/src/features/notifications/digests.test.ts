import { addDays, buildReminderContext, getReminderState, snoozeItem, type Item } from '@iou/core';
import { buildItem, TODAY } from '@iou/core/test';
import { buildEntitlementChange } from '../../../test/createTestApp';
import { startNotificationApp, waitForRebuild } from '../../../test/startNotificationApp';
import { startNotifications } from './startNotifications';

const buildDueItem = (fields: Partial<Item> = {}) =>
  buildItem({ startedAt: addDays(TODAY, -3), ...fields });
const listDates = (notifications: { id: string }[]) =>
  notifications.map(({ id }) => id.replace('digest-', '')).sort();

test('the digest of a 3-day-old item fires, and the next is 2 days later', async () => {
  const item = buildDueItem();
  const app = await startNotificationApp({ items: [item] });

  app.setTime(TODAY, '08:00');

  const context = buildReminderContext(app.clock.now, '08:00', 'pro');
  expect(app.getDelivered()).toMatchObject([{ trigger: { date: TODAY, time: '08:00' } }]);
  expect(getReminderState(item, context).nextReminderDate).toBe(addDays(TODAY, 2));
});

test('a promise for 10 June gives a reminder on 11 June at the digest time', async () => {
  const app = await startNotificationApp({ items: [buildItem({ promisedDate: '2027-06-10' })] });

  app.setTime('2027-06-11', '08:00');

  expect(app.getDelivered()).toMatchObject([{ trigger: { date: '2027-06-11', time: '08:00' } }]);
});

test('no digest arrives on a day when nothing is due', async () => {
  const app = await startNotificationApp({ items: [buildItem()] });

  app.setTime(TODAY, '23:59');

  expect(app.getDelivered()).toEqual([]);
});

test('fires the whole sequence while the app is closed', async () => {
  const app = await startNotificationApp({ items: [buildItem()] });

  app.setTime(addDays(TODAY, 23), '08:00');

  expect(listDates(app.getDelivered())).toEqual(
    [3, 5, 9, 16, 23].map((days) => addDays(TODAY, days)),
  );
});

test('reschedules after a snooze', async () => {
  const item = buildDueItem();
  const app = await startNotificationApp({ items: [item], tier: 'free' });

  await app.commitAction((context) => snoozeItem(item, 7, context));

  expect(listDates(app.getPending())).toEqual([addDays(TODAY, 7)]);
});

test('adds the further reminders after a purchase', async () => {
  const app = await startNotificationApp({ items: [buildDueItem()], tier: 'free' });

  app.server.writeChanges([buildEntitlementChange('pro')]);
  await app.getAccount().sync.syncNow();
  await waitForRebuild();

  expect(app.getPending()).toHaveLength(60);
});

test('rewrites the digests after a change of language', async () => {
  const app = await startNotificationApp({ items: [buildDueItem()], tier: 'free' });
  const englishBody = app.getPending()[0].body;

  await app.commitAction(({ now }) => [
    { type: 'updateProfile', fields: { locale: 'ar' }, updatedAt: now },
  ]);

  expect(app.getPending()[0].body).not.toBe(englishBody);
});

test('leaves unchanged digests alone', async () => {
  const app = await startNotificationApp({ items: [buildDueItem()] });
  const scheduleDigest = jest.spyOn(app.notifications, 'scheduleDigest');

  await app.setDigestTime('08:00');

  expect(scheduleDigest).not.toHaveBeenCalled();
});

test('completes a failed rebuild at the next change', async () => {
  const app = await startNotificationApp({ items: [buildDueItem()], tier: 'free' });
  jest.spyOn(app.notifications, 'scheduleDigest').mockRejectedValueOnce(new Error('Refused'));
  await app.setDigestTime('09:00');

  await app.setDigestTime('09:00');

  expect(app.getPending()).toMatchObject([{ trigger: { time: '09:00' } }]);
});

test('rebuilds at once when the app leaves the foreground', async () => {
  const item = buildDueItem();
  const app = await startNotificationApp({ items: [item], tier: 'free' });
  await app.getAccount().store.commitAction((context) => snoozeItem(item, 1, context));

  app.device.foreground.setValue(false);
  await jest.advanceTimersByTimeAsync(0);

  expect(listDates(app.getPending())).toEqual([addDays(TODAY, 1)]);
});

describe('today’s digest', () => {
  const startApp = () => startNotificationApp({ items: [buildDueItem()], tier: 'free' });

  test('does not repeat when the digest time moves later after it fired', async () => {
    const app = await startApp();
    app.setTime(TODAY, '09:00');

    await app.setDigestTime('20:00');

    expect(app.getPending()).toEqual([]);
  });

  test('does not repeat after a restart', async () => {
    const app = await startApp();
    app.setTime(TODAY, '09:00');
    await app.setDigestTime('20:00');

    startNotifications(app.services, app.session);
    await waitForRebuild();

    expect(app.getPending()).toEqual([]);
  });

  test('fires at once, and only once, when the digest time moves into the past', async () => {
    const app = await startApp();

    await app.setDigestTime('06:00');
    await app.setDigestTime('06:30');

    expect(app.getDelivered()).toMatchObject([{ trigger: 'immediate' }]);
  });

  test('does not fire when the app first runs after the digest time', async () => {
    const app = await startNotificationApp({
      items: [buildDueItem()],
      profile: { digestTime: '06:00' },
    });

    expect(app.getDelivered()).toEqual([]);
  });
});

test('schedules nothing without the permission', async () => {
  const app = await startNotificationApp({ items: [buildDueItem()], permission: 'denied' });

  expect(app.getPending()).toEqual([]);
});

test('schedules the digests once the permission is granted', async () => {
  const app = await startNotificationApp({ items: [buildDueItem()], permission: 'undetermined' });

  await app.notifications.requestPermission();
  await waitForRebuild();

  expect(app.getPending()).toHaveLength(60);
});

test('creates the Android channels before the permission is requested', async () => {
  const app = await startNotificationApp({ permission: 'undetermined' });

  expect(app.notifications.state.getState().channelNames).toContain('Daily reminders');
});

test('removes pending and delivered digests at sign-out', async () => {
  const app = await startNotificationApp({ items: [buildDueItem()] });
  app.setTime(TODAY, '08:00');

  await app.session.signOut();
  await waitForRebuild();

  expect([...app.getPending(), ...app.getDelivered()]).toEqual([]);
});

test('leaves nothing of a rebuild that sign-out interrupts', async () => {
  const app = await startNotificationApp({ items: [buildDueItem()], permission: 'denied' });
  app.device.foreground.setValue(false);
  app.notifications.permission.setState('granted');

  await app.session.signOut();
  await waitForRebuild();

  expect(app.getPending()).toEqual([]);
  expect(await app.services.storage.getKeys()).not.toContainEqual(
    expect.stringContaining('digestHistory'),
  );
});
