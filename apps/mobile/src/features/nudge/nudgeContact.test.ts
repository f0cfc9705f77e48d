import { buildItem } from '@iou/core/test';
import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { pressControl } from '../../../test/renderApp';
import { getMessageText, renderNudgeComposer } from '../../../test/renderNudgeComposer';

const PHONE_NUMBER = '(415) 555-0132';
const PICK_LABEL = /Choose from contacts/;

test.each([
  ['WhatsApp', PHONE_NUMBER, 'https://wa.me/14155550132?text=Hey%20Sam'],
  ['Text', PHONE_NUMBER, `sms:+14155550132${Platform.OS === 'ios' ? '&' : '?'}body=Hey%20Sam`],
  [
    'Mail',
    'sam@example.com',
    'mailto:sam@example.com?subject=Reminder%3A%20Concert%20tickets&body=',
  ],
])('opens a %s draft to %s', async (label, contact, expectedUrlStart) => {
  const app = await renderNudgeComposer({ items: [buildItem({ contact })] });

  await pressControl(label);

  expect(app.getEffects('url')).toEqual([expect.stringContaining(expectedUrlStart)]);
});

test.each([
  [true, 1],
  [false, 0],
])('when opening the draft returns %s, logs %i nudges', async (isOpened, expectedCount) => {
  const app = await renderNudgeComposer({ items: [buildItem({ contact: PHONE_NUMBER })] });
  jest.spyOn(app.services.urlOpener, 'openUrl').mockResolvedValue(isOpened);

  await pressControl('WhatsApp');

  expect(app.getNudgeEvents()).toHaveLength(expectedCount);
});

test('saves a picked contact on the item and keeps its person name', async () => {
  const app = await renderNudgeComposer();

  await pressControl(PICK_LABEL);

  expect(app.getItems()).toMatchObject([{ contact: '+1 415 555 0177', personName: 'Sam Rivera' }]);
});

test('offers drafts for a picked contact', async () => {
  await renderNudgeComposer();

  await pressControl(PICK_LABEL);

  expect(screen.getByRole('button', { name: 'WhatsApp' })).toBeOnTheScreen();
});

test('greets the picked contact when the item names nobody', async () => {
  await renderNudgeComposer({ items: [buildItem({ personName: '' })] });

  await pressControl(PICK_LABEL);

  expect(getMessageText()).toContain('Hey Maya!');
});

test('explains a picked contact without a phone number or email', async () => {
  const app = await renderNudgeComposer();
  app.services.contactPicker.state.setState({ pickedContact: { name: 'Maya', contact: null } });

  await pressControl(PICK_LABEL);

  expect(app.getEffects('toast')).toEqual(['That contact has no phone number or email.']);
});

test('offers the system settings when the contacts permission is denied', async () => {
  const app = await renderNudgeComposer();
  app.services.contactPicker.state.setState({ isPermissionGranted: false });
  await pressControl(PICK_LABEL);

  await pressControl('Open Settings');

  expect(app.getEffects('url')).toEqual(['app-settings:']);
});
