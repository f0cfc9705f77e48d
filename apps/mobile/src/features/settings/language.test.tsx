import { screen } from '@testing-library/react-native';
import { press, renderApp } from '../../../test/renderApp';

const ARABIC_LETTER = /\p{Script=Arabic}/u;

test('acceptance check 10: switching to Arabic translates the labels at once', async () => {
  await renderApp('/settings');

  await press(/Language/);
  await press('العربية', 'radio');

  for (const label of [...screen.getAllByRole('heading'), ...screen.getAllByRole('tab')]) {
    expect(label).toHaveTextContent(ARABIC_LETTER);
  }
});
