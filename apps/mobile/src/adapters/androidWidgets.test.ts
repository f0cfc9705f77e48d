import { AppRegistry, NativeModules, Platform } from 'react-native';
import { createMemoryStorage } from '../../test/fakes/memoryStorage';
import { buildWidgetEntry, findPropertyValues, ITEM_URL, WIDGET_MESSAGE } from '../../test/widgets';
import { COLORS } from '../theme/colors';

// The library reads the platform and its native module at import, so both are set first.
const AndroidWidget = {
  getWidgetInfo: async (widgetName) => [{ widgetName, widgetId: 1 }],
  drawWidgetById: jest.fn(),
};
NativeModules.AndroidWidget = AndroidWidget;
jest.replaceProperty(Platform, 'OS', 'android');
const { createAndroidWidgets } = jest.requireActual('./androidWidgets');

const registerHeadlessTask = jest.spyOn(AppRegistry, 'registerHeadlessTask').mockImplementation();

beforeEach(() => jest.clearAllMocks());

const getDrawnTrees = (widgetName) =>
  AndroidWidget.drawWidgetById.mock.calls.findLast(([, name]) => name === widgetName)[0];

async function drawWidget(widgetName, entry = buildWidgetEntry()) {
  await createAndroidWidgets(createMemoryStorage(), { getTime: () => 1000 }).setTimeline([entry]);
  await new Promise(setImmediate);
  return getDrawnTrees(widgetName);
}

/** Runs the periodic update in a new process at `now`. */
async function runUpdateTask(storage, now) {
  createAndroidWidgets(storage, { getTime: () => now });
  const task = registerHeadlessTask.mock.lastCall[1]();
  await task({ widgetAction: 'WIDGET_UPDATE', widgetName: 'SmallWidget', widgetId: 1 });
}

test.each([
  ['SmallWidget', ['Sam · $60.00', '23', 'days waiting']],
  ['MediumWidget', ['Follow up today · 1', 'Sam', '$60.00', '23 days']],
])('draws the texts of %s', async (widgetName, expectedTexts) => {
  expect(findPropertyValues((await drawWidget(widgetName)).light, 'text')).toEqual(expectedTexts);
});

test('links the medium widget, its button and its rows', async () => {
  const { light } = await drawWidget('MediumWidget');

  expect(findPropertyValues(light, 'uri')).toEqual(['iou://', 'iou://quick-add', ITEM_URL]);
});

test('mirrors rows for a right-to-left language', async () => {
  const { light } = await drawWidget('MediumWidget', buildWidgetEntry({ direction: 'rtl' }));

  expect(findPropertyValues(light, 'text').slice(1)).toEqual(['23 days', '$60.00', 'Sam']);
});

test('draws a variant with the dark colors', async () => {
  const { dark } = await drawWidget('SmallWidget');

  expect(findPropertyValues(dark, 'color')).toContain(COLORS.dark.danger);
});

test('draws the stored entry for the current time while the app is closed', async () => {
  const storage = createMemoryStorage();
  const entries = [buildWidgetEntry(), buildWidgetEntry({ startsAt: 2000, small: WIDGET_MESSAGE })];
  await createAndroidWidgets(storage, { getTime: () => 1000 }).setTimeline(entries);

  await runUpdateTask(storage, 2500);

  expect(findPropertyValues(getDrawnTrees('SmallWidget').light, 'text')).toContain(
    WIDGET_MESSAGE.text,
  );
});

test('draws nothing before the app has stored a timeline', async () => {
  await runUpdateTask(createMemoryStorage(), 1000);

  expect(AndroidWidget.drawWidgetById).not.toHaveBeenCalled();
});
