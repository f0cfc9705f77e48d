import * as QuickActions from 'expo-quick-actions';
import { createExpoLauncherShortcuts } from './expoLauncherShortcuts';

const mockGetInitialAction = jest.fn();
jest.mock('expo-quick-actions', () => ({
  __esModule: true,
  get initial() {
    return mockGetInitialAction();
  },
  addListener: jest.fn(),
  setItems: jest.fn(),
}));

const pressShortcut = () => QuickActions.addListener.mock.lastCall[0]({ id: 'add' });

afterEach(() => jest.resetAllMocks());

test('sets one shortcut with the given title', async () => {
  await createExpoLauncherShortcuts().setAddShortcut('Añadir');

  expect(QuickActions.setItems.mock.lastCall[0]).toMatchObject([{ id: 'add', title: 'Añadir' }]);
});

test('delivers the press that started the app only once', () => {
  mockGetInitialAction.mockReturnValue({ id: 'add' });
  const shortcuts = createExpoLauncherShortcuts();
  const onAddPress = jest.fn();

  shortcuts.subscribe(onAddPress)();
  shortcuts.subscribe(onAddPress);

  expect(onAddPress).toHaveBeenCalledTimes(1);
});

test('delivers a press while subscribed', () => {
  const onAddPress = jest.fn();
  createExpoLauncherShortcuts().subscribe(onAddPress);

  pressShortcut();

  expect(onAddPress).toHaveBeenCalledTimes(1);
});

test('holds a press until there is a subscriber', () => {
  const shortcuts = createExpoLauncherShortcuts();
  const onAddPress = jest.fn();

  pressShortcut();
  shortcuts.subscribe(onAddPress);

  expect(onAddPress).toHaveBeenCalledTimes(1);
});
