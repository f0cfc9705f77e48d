import { runInNewContext } from 'node:vm';
import * as modifiers from '@expo/ui/swift-ui/modifiers';
import { createWidget } from 'expo-widgets';
import { buildWidgetEntry, findPropertyValues, ITEM_URL, WIDGET_MESSAGE } from '../../test/widgets';
import { COLORS } from '../theme/colors';
import { createIosWidgets } from './iosWidgets';

jest.mock('expo-widgets', () => ({
  createWidget: jest.fn((name, layout) => ({ name, layout, updateTimeline: jest.fn() })),
}));

const VIEW_NAMES = [
  'AccessoryWidgetBackground',
  'HStack',
  'Image',
  'Link',
  'Spacer',
  'Text',
  'VStack',
  'ZStack',
];
const createNode = (type, props) => ({ type, ...props });
/** The globals of the widget extension's JavaScript runtime. */
const EXTENSION_GLOBALS = {
  ...modifiers,
  ...Object.fromEntries(VIEW_NAMES.map((name) => [name, name])),
  _jsx: createNode,
  _jsxs: createNode,
  _jsxDEV: createNode,
  _jsxFileName: 'widget',
};

async function publishEntry(entry) {
  createWidget.mockClear();
  await createIosWidgets().setTimeline([entry]);
  const [homeScreen, lockScreen] = createWidget.mock.results.map(({ value }) => ({
    layout: value.layout,
    timeline: value.updateTimeline.mock.lastCall[0],
  }));
  return { homeScreen, lockScreen };
}

/** Evaluates the compiled layout without the app's modules, as the extension does. */
async function drawWidget(
  widgetFamily,
  { entry = buildWidgetEntry(), colorScheme = 'light', props } = {},
) {
  const { homeScreen, lockScreen } = await publishEntry(entry);
  const { layout, timeline } = widgetFamily.startsWith('system') ? homeScreen : lockScreen;
  const drawLayout = runInNewContext(`(${layout})`, { ...EXTENSION_GLOBALS });
  return drawLayout(props ?? timeline[0].props, { widgetFamily, colorScheme });
}

const findTexts = (tree) => findPropertyValues(tree, 'children').filter(Boolean);

test("dates each timeline entry at the entry's start", async () => {
  const { homeScreen } = await publishEntry(buildWidgetEntry({ startsAt: 5000 }));

  expect(homeScreen.timeline[0].date).toEqual(new Date(5000));
});

test('gives the Lock Screen widget no name or amount', async () => {
  const { lockScreen } = await publishEntry(buildWidgetEntry());

  expect(JSON.stringify(lockScreen.timeline)).not.toMatch(/Sam|\$60/);
});

test.each([
  ['systemSmall', ['Sam · $60.00', '23', 'days waiting']],
  ['systemMedium', ['Follow up today · 1', 'Sam', '$60.00', '23 days']],
  ['accessoryRectangular', ['1 to follow up', 'Longest: 23 days']],
  ['accessoryInline', ['1 to follow up']],
])('draws the texts of %s', async (widgetFamily, expectedTexts) => {
  expect(findTexts(await drawWidget(widgetFamily))).toEqual(expectedTexts);
});

test('draws a message', async () => {
  const tree = await drawWidget('systemSmall', {
    entry: buildWidgetEntry({ small: WIDGET_MESSAGE }),
  });

  expect(findTexts(tree)).toEqual(['Today', 'Nothing to follow up']);
});

test.each([
  ['systemSmall', ITEM_URL],
  ['accessoryCircular', 'iou://quick-add'],
])('links %s to %s', async (widgetFamily, expectedUrl) => {
  expect(findPropertyValues(await drawWidget(widgetFamily), 'url')).toEqual([expectedUrl]);
});

test("links the medium widget's button and rows", async () => {
  const destinations = findPropertyValues(await drawWidget('systemMedium'), 'destination');

  expect(destinations).toEqual(['iou://quick-add', ITEM_URL]);
});

test('mirrors rows for a right-to-left language', async () => {
  const tree = await drawWidget('systemMedium', { entry: buildWidgetEntry({ direction: 'rtl' }) });

  expect(findTexts(tree).slice(1)).toEqual(['23 days', '$60.00', 'Sam']);
});

test('uses the dark colors in dark mode', async () => {
  const tree = await drawWidget('systemSmall', { colorScheme: 'dark' });

  expect(findPropertyValues(tree, 'color')).toContain(COLORS.dark.danger);
});

test.each(['systemMedium', 'accessoryRectangular'])(
  'draws an empty placeholder for %s',
  async (widgetFamily) => {
    expect((await drawWidget(widgetFamily, { props: {} })).type).toBe('Spacer');
  },
);
