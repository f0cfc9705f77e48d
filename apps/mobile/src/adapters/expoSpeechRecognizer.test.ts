import { ExpoSpeechRecognitionModule as nativeModule } from 'expo-speech-recognition';
import { createExpoSpeechRecognizer } from './expoSpeechRecognizer';

jest.mock('expo-speech-recognition', () => ({ ExpoSpeechRecognitionModule: {} }));

const listeners = new Map();
const buildResultEvent = (transcript) => ['result', { results: [{ transcript }] }];

beforeEach(() => {
  listeners.clear();
  Object.assign(nativeModule, {
    isRecognitionAvailable: () => true,
    requestPermissionsAsync: async () => ({ granted: true }),
    start: jest.fn(),
    abort: jest.fn(),
    addListener(eventName, listener) {
      listeners.set(eventName, listener);
      return { remove: () => listeners.delete(eventName) };
    },
  });
});

/** Listens while the native module emits `events` and then `end`. */
function listen(events, options = {}) {
  nativeModule.start.mockImplementation(() => {
    for (const [eventName, event] of [...events, ['end']]) listeners.get(eventName)(event);
  });
  const { signal } = new AbortController();
  const defaults = { locale: 'en', region: 'US', onPartialText: () => {}, signal };
  return createExpoSpeechRecognizer().listen({ ...defaults, ...options });
}

test('resolves with the last transcript that is not empty', async () => {
  const events = ['Sam', 'Sam owes me 50', ''].map(buildResultEvent);

  expect(await listen(events)).toEqual({ status: 'recognized', text: 'Sam owes me 50' });
});

test('reports partial transcripts', async () => {
  const onPartialText = jest.fn();

  await listen([buildResultEvent('Sam')], { onPartialText });

  expect(onPartialText).toHaveBeenCalledWith('Sam');
});

test('keeps what was said before an error', async () => {
  const events = [buildResultEvent('Sam owes'), ['error', { error: 'network' }]];

  expect(await listen(events)).toEqual({ status: 'recognized', text: 'Sam owes' });
});

test.each([
  ['no-speech', 'no_speech'],
  ['not-allowed', 'permission_denied'],
  ['network', 'offline'],
  ['language-not-supported', 'unavailable'],
])('maps the error %s to %s', async (error, failure) => {
  expect(await listen([['error', { error }]])).toEqual({ status: 'failed', failure });
});

test.each([
  ['en', 'IN', 'en-IN'],
  ['en', 'PK', 'en-US'],
  ['ar', 'EG', 'ar-SA'],
])('listens to %s in %s as %s', async (locale, region, lang) => {
  await listen([], { locale, region });

  expect(nativeModule.start).toHaveBeenCalledWith(expect.objectContaining({ lang }));
});

test('fails when the permission is denied', async () => {
  nativeModule.requestPermissionsAsync = async () => ({ granted: false });

  expect(await listen([])).toEqual({ status: 'failed', failure: 'permission_denied' });
});

test('fails on a device without a recognizer', async () => {
  nativeModule.isRecognitionAvailable = () => false;

  expect(await listen([])).toEqual({ status: 'failed', failure: 'unavailable' });
});

test('does not start after an abort during the permission prompt', async () => {
  const controller = new AbortController();

  const result = listen([], { signal: controller.signal });
  controller.abort();
  await result;

  expect(nativeModule.start).not.toHaveBeenCalled();
});

test('turns the microphone off on an abort while listening', async () => {
  const controller = new AbortController();
  const options = { signal: controller.signal, onPartialText: () => controller.abort() };

  expect(await listen([buildResultEvent('Sam')], options)).toEqual({ status: 'cancelled' });
  expect(nativeModule.abort).toHaveBeenCalled();
});

test('removes its listeners at the end', async () => {
  await listen([]);

  expect(listeners.size).toBe(0);
});
