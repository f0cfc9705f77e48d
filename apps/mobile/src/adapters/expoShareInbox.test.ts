import { clearSharedPayloads, getSharedPayloads } from 'expo-sharing';
import { Linking } from 'react-native';
import { createExpoShareInbox } from './expoShareInbox';

jest.mock('expo-sharing', () => ({ getSharedPayloads: jest.fn(), clearSharedPayloads: jest.fn() }));

function getContent(payloads) {
  getSharedPayloads.mockReturnValue(payloads);
  return createExpoShareInbox().getContent();
}

test('has no content when nothing was shared', () => {
  expect(getContent([])).toBeNull();
});

test('joins several shared texts', () => {
  const payloads = ['Sam owes me 50', 'by Friday'].map((value) => ({ shareType: 'text', value }));

  expect(getContent(payloads)).toEqual({ type: 'text', text: 'Sam owes me 50\nby Friday' });
});

test('prefers an image to its caption', () => {
  const payloads = [
    { shareType: 'text', value: 'Look' },
    { shareType: 'image', value: 'file:///shared/chat.png' },
  ];

  expect(getContent(payloads)).toEqual({ type: 'image', imageUri: 'file:///shared/chat.png' });
});

test('reads an unsupported file as empty text', () => {
  const payloads = [{ shareType: 'file', value: 'file:///shared/chat.zip' }];

  expect(getContent(payloads)).toEqual({ type: 'text', text: '' });
});

test('clears the shared payloads', () => {
  createExpoShareInbox().clearContent();

  expect(clearSharedPayloads).toHaveBeenCalled();
});

test.each([
  ['iou://expo-sharing', 1],
  ['iou://quick-add', 0],
])('reports the URL %s as a share %d times', (url, expectedCallCount) => {
  const addEventListener = jest.spyOn(Linking, 'addEventListener');
  const onShare = jest.fn();
  createExpoShareInbox().subscribe(onShare);

  addEventListener.mock.lastCall[1]({ url });

  expect(onShare).toHaveBeenCalledTimes(expectedCallCount);
});
