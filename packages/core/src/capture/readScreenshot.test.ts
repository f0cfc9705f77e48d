import { expect, test } from 'vitest';
import { buildChatScreenshot, buildTextBlocks } from '../../test/chatScreenshot';
import { readScreenshot } from './readScreenshot';

const readChat = (rows, titleLines = ['Sam Rivera', 'online']) =>
  readScreenshot(buildChatScreenshot(titleLines, rows)).messages;

test('attributes an incoming message to the name in the title bar', () => {
  expect(readChat([['left', 'I owe you 60']])).toEqual([
    { sender: 'Sam Rivera', body: 'I owe you 60' },
  ]);
});

test("gives the user's own message no sender", () => {
  expect(readChat([['right', 'You owe me 60']])).toEqual([{ sender: null, body: 'You owe me 60' }]);
});

test('joins the lines of a wrapped message', () => {
  expect(readChat([['left', 'I will pay you', 'on Friday']])[0].body).toBe(
    'I will pay you on Friday',
  );
});

test.each(['9:42', '21:07 ✓✓', '9:42 AM V/', '9:42 p. m.', '९:४२ pm'])(
  'removes the timestamp "%s" after a message',
  (timestamp) => {
    expect(readChat([['left', `Sending 60 ${timestamp}`]])[0].body).toBe('Sending 60');
  },
);

test.each(['I owe you 12.50', '$60', 'Friday', 'I read it'])('keeps the message "%s"', (body) => {
  expect(readChat([['left', body]])[0].body).toBe(body);
});

test.each(['Read 9:42 AM', 'Delivered', 'Type a message', 'Mensaje', 'मैसेज', '+', '9:42'])(
  'omits the label "%s"',
  (label) => {
    expect(readChat([['left', label]])).toEqual([]);
  },
);

test('omits a centered date separator', () => {
  expect(readChat([['center', '12 January 2027']])).toEqual([]);
});

test.each([
  ['← Sam Rivera', 'Sam Rivera'],
  ['< 12 María José >', 'María José'],
  ['मुकेश शर्मा', 'मुकेश शर्मा'],
])('reads the title "%s" as a name', (title, expectedName) => {
  expect(readChat([['left', 'See you']], [title, 'online'])[0].sender).toBe(expectedName);
});

test('takes the sender of a group message from its first line', () => {
  const messages = readChat(
    [
      ['left', 'Priya', 'I still have your camera 9:40'],
      ['left', 'bringing it Monday 9:41'],
    ],
    ['Road Trip', 'Priya, Sam, You'],
  );

  expect(messages.map(({ sender }) => sender)).toEqual(['Priya', null]);
});

test('keeps the first message of a cropped screenshot', () => {
  const blocks = buildTextBlocks([
    ['left', 'Hey', '9:40'],
    ['left', 'I owe you 60', '9:41'],
  ]);

  expect(readScreenshot(blocks).messages).toEqual([
    { sender: null, body: 'Hey' },
    { sender: null, body: 'I owe you 60' },
  ]);
});

test('takes no sender from the title of a screen that is not a chat', () => {
  const messages = readChat([['center', 'Refund of $49 issued']], ['Order details']);

  expect(messages.at(-1)).toEqual({ sender: null, body: 'Refund of $49 issued' });
});

test('reports a chat with timestamps but no readable message', () => {
  const blocks = buildChatScreenshot(
    ['|'],
    [
      ['left', '9:40'],
      ['right', '9:41 ✓✓'],
    ],
  );

  expect(readScreenshot(blocks).hasUnreadableMessages).toBe(true);
});

test('finds nothing in an image without text', () => {
  expect(readScreenshot([])).toEqual({ messages: [], hasUnreadableMessages: false });
});
