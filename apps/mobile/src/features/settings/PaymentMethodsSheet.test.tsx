import { NO_PAYMENT_METHODS } from '@iou/core';
import { screen } from '@testing-library/react-native';
import { pressControl, renderApp, typeText } from '../../../test/renderApp';

async function openForm(methods = {}) {
  const paymentMethods = { ...NO_PAYMENT_METHODS, ...methods };
  const app = await renderApp('/settings', { profile: { paymentMethods } });
  await pressControl(/How to pay/);
  return () => app.getDataset().profile?.paymentMethods;
}

test('saves the identifiers of a pasted link, an @name and a $tag', async () => {
  const getMethods = await openForm();

  await typeText('PayPal.Me', 'https://paypal.me/aishak');
  await typeText('Venmo', '@Aisha-Khan');
  await typeText('Cash App', '$aishak');
  await typeText('Bank details', ' IBAN GB00 ');
  await pressControl('Save');

  expect(getMethods()).toEqual({
    paypal: 'aishak',
    upi: null,
    venmo: 'Aisha-Khan',
    cashApp: 'aishak',
    bankDetails: 'IBAN GB00',
  });
});

test('refuses a link to another site', async () => {
  const getMethods = await openForm();

  await typeText('PayPal.Me', 'https://example.com/aishak');
  await pressControl('Save');

  expect(screen.getByRole('alert')).toHaveTextContent(/Enter your PayPal.Me name/);
  expect(getMethods()).toEqual(NO_PAYMENT_METHODS);
});

test('removes a method whose field is cleared', async () => {
  const getMethods = await openForm({ upi: 'aisha@okhdfc' });

  await typeText('UPI', '');
  await pressControl('Save');

  expect(getMethods()).toEqual(NO_PAYMENT_METHODS);
});

test('asks before discarding edits', async () => {
  await openForm();

  await typeText('UPI', 'aisha@okhdfc');
  await pressControl('Close');

  expect(screen.getByText('Discard your changes?')).toBeVisible();
});
