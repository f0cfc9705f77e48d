import {
  registerWidgetTaskHandler,
  requestWidgetUpdate,
  type WidgetInfo,
  type WidgetRepresentation,
} from 'react-native-android-widget';
import type { Clock } from '../services/device';
import type { KeyValueStorage } from '../services/storage';
import type { Widgets } from '../services/widgets';
import { DEVICE_KEY_PREFIX } from '../store/storageKeys';
import { AndroidHomeScreenWidget } from '../widgets/AndroidHomeScreenWidget';
import { WIDGET_COLOR_SCHEMES } from '../widgets/widgetColors';
import { findCurrentEntry, type WidgetEntry } from '../widgets/widgetContent';
import { ANDROID_WIDGET_NAMES } from '../widgets/widgetNames';

const TIMELINE_KEY = `${DEVICE_KEY_PREFIX}widget-timeline`;

function drawWidget(entry: WidgetEntry, { widgetName }: WidgetInfo): WidgetRepresentation {
  const size = widgetName === ANDROID_WIDGET_NAMES.small ? 'small' : 'medium';
  return {
    light: (
      <AndroidHomeScreenWidget entry={entry} size={size} colors={WIDGET_COLOR_SCHEMES.light} />
    ),
    dark: <AndroidHomeScreenWidget entry={entry} size={size} colors={WIDGET_COLOR_SCHEMES.dark} />,
  };
}

/**
 * Android has no widget timeline, so this stores one and registers the headless task that draws
 * its current entry each hour. Call it while the entry point loads, before Android runs that task.
 */
export function createAndroidWidgets(storage: KeyValueStorage, clock: Clock): Widgets {
  registerWidgetTaskHandler(async ({ widgetInfo, renderWidget }) => {
    const [storedValue] = await storage.readValues([TIMELINE_KEY]);
    const entries = JSON.parse(storedValue?.[1] ?? '[]') as WidgetEntry[];
    const entry = findCurrentEntry(entries, clock.getTime());
    if (entry) renderWidget(drawWidget(entry, widgetInfo));
  });

  return {
    async setTimeline(entries) {
      await storage.writeValues([[TIMELINE_KEY, JSON.stringify(entries)]]);
      const entry = findCurrentEntry(entries, clock.getTime());
      if (!entry) return;
      for (const widgetName of Object.values(ANDROID_WIDGET_NAMES)) {
        await requestWidgetUpdate({ widgetName, renderWidget: (info) => drawWidget(entry, info) });
      }
    },
  };
}
