import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { pressControl, renderApp } from '../../test/renderApp';

async function startDictation(failure = null) {
  const app = await renderApp('/quick-add');
  app.services.speechRecognizer.state.setState({ spokenText: 'Priya has my drill', failure });
  await pressControl('Dictate');
  return app;
}

test('shows the words heard so far', async () => {
  await startDictation();

  expect(screen.getByRole('heading', { name: 'Priya has my drill' })).toBeVisible();
});

test('fills Quick Add with the spoken sentence', async () => {
  await startDictation();

  await pressControl('Done');

  expect(screen.getByDisplayValue('Priya has my drill')).toBeVisible();
});

test('turns the microphone off when the sheet is closed', async () => {
  const { services } = await startDictation();

  await pressControl('Close');

  expect(services.speechRecognizer.state.getState().isListening).toBe(false);
});

test("shows the platform's voice phrase", async () => {
  await startDictation();

  expect(screen.getByText(Platform.OS === 'ios' ? /Tell Siri/ : /Tell Google/)).toBeVisible();
});

test.each([
  ['permission_denied', 'Open Settings'],
  ['unavailable', 'Type instead'],
  ['offline', 'Try again'],
])('offers a next step after the failure %s', async (failure, expectedLabel) => {
  await startDictation(failure);

  expect(screen.getByRole('button', { name: expectedLabel })).toBeVisible();
});

test('listens again after hearing nothing', async () => {
  const { services } = await startDictation('no_speech');
  services.speechRecognizer.state.setState({ failure: null });

  await pressControl('Try again');

  expect(screen.getByText('Listening…')).toBeVisible();
});
