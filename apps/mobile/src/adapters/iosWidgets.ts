import { createWidget } from 'expo-widgets';
import type { Widgets } from '../services/widgets';
import { IosHomeScreenWidget } from '../widgets/IosHomeScreenWidget';
import { IosLockScreenWidget } from '../widgets/IosLockScreenWidget';
import { WIDGET_COLOR_SCHEMES } from '../widgets/widgetColors';
import { IOS_WIDGET_NAMES } from '../widgets/widgetNames';

/** WidgetKit shows each entry from its date on, without starting the app. */
export function createIosWidgets(): Widgets {
  const homeScreenWidget = createWidget(IOS_WIDGET_NAMES.homeScreen, IosHomeScreenWidget);
  const lockScreenWidget = createWidget(IOS_WIDGET_NAMES.lockScreen, IosLockScreenWidget);

  return {
    setTimeline(entries) {
      homeScreenWidget.updateTimeline(
        entries.map(({ startsAt, lockScreen, ...content }) => ({
          date: new Date(startsAt),
          props: { content: { ...content, colorSchemes: WIDGET_COLOR_SCHEMES } },
        })),
      );
      lockScreenWidget.updateTimeline(
        entries.map(({ startsAt, direction, addLink, lockScreen }) => ({
          date: new Date(startsAt),
          props: { content: { direction, addLink, lockScreen } },
        })),
      );
      return Promise.resolve();
    },
  };
}
