import { screen } from '@testing-library/react-native';
import { pressControl, renderApp } from '../../../test/renderApp';

const ARABIC_LETTER = /\p{Script=Arabic}/u;

test('switching to Arabic translates the labels at once', async () => {
  await renderApp('/settings');

  await pressControl(/Language/);
  await pressControl('العربية', 'radio');

  for (const label of [...screen.getAllByRole('heading'), ...screen.getAllByRole('tab')]) {
    expect(label).toHaveTextContent(ARABIC_LETTER);
  }
});
