import { MAX_LENGTHS } from '@iou/core';
import { Contact, requestPermissionsAsync } from 'expo-contacts';
import { createExpoContactPicker } from './expoContactPicker';

jest.mock('expo-contacts', () => ({
  Contact: { presentPicker: jest.fn() },
  ContactField: {},
  requestPermissionsAsync: jest.fn(),
}));

const contactPicker = createExpoContactPicker();

function pickContact(details) {
  jest.mocked(Contact.presentPicker).mockResolvedValue({
    getDetails: async () => ({ fullName: 'Sara Khan', phones: [], emails: [], ...details }),
  });
  return contactPicker.pickContact();
}

beforeEach(() => {
  jest.mocked(requestPermissionsAsync).mockResolvedValue({ status: 'granted', granted: true });
});

const HOME_PHONE = { label: 'home', number: '020 7946 0000' };
const MOBILE_PHONE = { label: 'Mobile', number: '07700 900000' };
const EMAIL = { address: 'sara@example.com' };

test.each([
  ['the mobile number', { phones: [HOME_PHONE, MOBILE_PHONE] }, MOBILE_PHONE.number],
  ['any number before an email', { phones: [HOME_PHONE], emails: [EMAIL] }, HOME_PHONE.number],
  ['the email without a number', { emails: [EMAIL] }, EMAIL.address],
  ['null without a number or an email', {}, null],
])('selects %s', async (_description, details, expected) => {
  expect(await pickContact(details)).toEqual({ name: 'Sara Khan', contact: expected });
});

test('uses the company of a contact without a name', async () => {
  expect(await pickContact({ fullName: null, company: 'Acme' })).toMatchObject({ name: 'Acme' });
});

test('truncates the name to the length that an item stores', async () => {
  const { name } = await pickContact({ fullName: 'a'.repeat(MAX_LENGTHS.personName + 1) });

  expect(name).toHaveLength(MAX_LENGTHS.personName);
});

test('returns null when the user cancels', async () => {
  jest.mocked(Contact.presentPicker).mockResolvedValue(null);

  expect(await contactPicker.pickContact()).toBeNull();
});

test('rejects when the permission is denied', async () => {
  jest.mocked(requestPermissionsAsync).mockResolvedValue({ status: 'denied', granted: false });

  await expect(contactPicker.pickContact()).rejects.toThrow('"denied"');
});
