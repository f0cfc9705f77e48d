import { AccessoryWidgetBackground, Image, Spacer, Text, VStack, ZStack } from '@expo/ui/swift-ui';
import {
  accessibilityLabel,
  containerBackground,
  font,
  lineLimit,
  minimumScaleFactor,
  widgetURL,
} from '@expo/ui/swift-ui/modifiers';
import type { WidgetEnvironment } from 'expo-widgets';
import type { ReactElement } from 'react';
import type { WidgetEntry } from './widgetContent';

export interface IosLockScreenWidgetProps {
  /** Absent while iOS draws its placeholder. */
  content?: Pick<WidgetEntry, 'direction' | 'addLink' | 'lockScreen'>;
}

/** Evaluated in the widget extension, with only its parameters and `@expo/ui` in scope. */
export function IosLockScreenWidget(
  { content }: IosLockScreenWidgetProps,
  { widgetFamily }: WidgetEnvironment,
): ReactElement {
  'widget';
  const background = containerBackground('clear', 'widget');
  if (!content) return <Spacer modifiers={[background]} />;

  const { addLink, direction, lockScreen } = content;
  if (widgetFamily === 'accessoryCircular') {
    return (
      <ZStack modifiers={[background, widgetURL(addLink.url), accessibilityLabel(addLink.label)]}>
        <AccessoryWidgetBackground />
        <Image systemName="plus" size={24} />
      </ZStack>
    );
  }
  if (widgetFamily === 'accessoryInline') {
    return <Text modifiers={[background, widgetURL(lockScreen.url)]}>{lockScreen.title}</Text>;
  }
  return (
    <VStack
      alignment={direction === 'rtl' ? 'trailing' : 'leading'}
      modifiers={[background, widgetURL(lockScreen.url), lineLimit(1), minimumScaleFactor(0.7)]}
    >
      <Text modifiers={[font({ size: 15, weight: 'bold' })]}>{lockScreen.title}</Text>
      <Text modifiers={[font({ size: 15 })]}>{lockScreen.subtitle}</Text>
    </VStack>
  );
}
