import { screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { renderApp } from '../../../test/renderApp';

test.each([
  [1, ['Unlimited open loops', 'Yearly']],
  [2, ['Yearly', 'Unlimited open loops']],
])('at the font scale %d, orders the Paywall as %j', async (fontScale, expectedTexts) => {
  Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale } });

  await renderApp('/paywall', { tier: 'free' });

  const texts = screen.getAllByText(/^(Yearly|Unlimited open loops)$/);
  expect(texts.map(({ props }) => props.children)).toEqual(expectedTexts);
});
