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
function runDictation(events, options = {}) {
  nativeModule.start.mockImplementation(() => {
    for (const [eventName, event] of [...events, ['end']]) listeners.get(eventName)(event);
  });
  const { signal } = new AbortController();
  const defaults = { locale: 'en', region: 'US', onPartialText: () => {}, signal };
  return createExpoSpeechRecognizer().recognizeSpeech({ ...defaults, ...options });
}

test('resolves with the last transcript that is not empty', async () => {
  const events = ['Sam', 'Sam owes me 50', ''].map(buildResultEvent);

  expect(await runDictation(events)).toEqual({ status: 'recognized', text: 'Sam owes me 50' });
});

test('reports partial transcripts', async () => {
  const onPartialText = jest.fn();

  await runDictation([buildResultEvent('Sam')], { onPartialText });

  expect(onPartialText).toHaveBeenCalledWith('Sam');
});

test('keeps what was said before an error', async () => {
  const events = [buildResultEvent('Sam owes'), ['error', { error: 'network' }]];

  expect(await runDictation(events)).toEqual({ status: 'recognized', text: 'Sam owes' });
});

test.each([
  ['no-speech', 'no_speech'],
  ['not-allowed', 'permission_denied'],
  ['network', 'offline'],
  ['language-not-supported', 'unavailable'],
])('maps the error %s to %s', async (error, failure) => {
  expect(await runDictation([['error', { error }]])).toEqual({ status: 'failed', failure });
});

test.each([
  ['en', 'IN', 'en-IN'],
  ['en', 'PK', 'en-US'],
  ['ar', 'EG', 'ar-SA'],
])('listens to %s in %s as %s', async (locale, region, lang) => {
  await runDictation([], { locale, region });

  expect(nativeModule.start).toHaveBeenCalledWith(expect.objectContaining({ lang }));
});

test('fails when the permission is denied', async () => {
  nativeModule.requestPermissionsAsync = async () => ({ granted: false });

  expect(await runDictation([])).toEqual({ status: 'failed', failure: 'permission_denied' });
});

test('fails on a device without a recognizer', async () => {
  nativeModule.isRecognitionAvailable = () => false;

  expect(await runDictation([])).toEqual({ status: 'failed', failure: 'unavailable' });
});

test('does not start after an abort during the permission prompt', async () => {
  const controller = new AbortController();

  const result = runDictation([], { signal: controller.signal });
  controller.abort();
  await result;

  expect(nativeModule.start).not.toHaveBeenCalled();
});

test('turns the microphone off on an abort while listening', async () => {
  const controller = new AbortController();
  const options = { signal: controller.signal, onPartialText: () => controller.abort() };

  expect(await runDictation([buildResultEvent('Sam')], options)).toEqual({ status: 'cancelled' });
  expect(nativeModule.abort).toHaveBeenCalled();
});

test('removes its listeners at the end', async () => {
  await runDictation([]);

  expect(listeners.size).toBe(0);
});
