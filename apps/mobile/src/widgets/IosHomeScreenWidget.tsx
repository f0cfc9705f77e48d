import { HStack, Image, Link, Spacer, Text, VStack } from '@expo/ui/swift-ui';
import {
  accessibilityLabel,
  containerBackground,
  font,
  foregroundStyle,
  frame,
  layoutPriority,
  lineLimit,
  minimumScaleFactor,
  multilineTextAlignment,
  padding,
  widgetURL,
} from '@expo/ui/swift-ui/modifiers';
import type { WidgetEnvironment } from 'expo-widgets';
import type { ReactElement } from 'react';
import type { WidgetColorSchemes } from './widgetColors';
import type { WidgetEntry, WidgetMessage, WidgetRow, WidgetSummary } from './widgetContent';

export interface IosHomeScreenWidgetProps {
  /** Absent while iOS draws its placeholder. */
  content?: Omit<WidgetEntry, 'startsAt' | 'lockScreen'> & { colorSchemes: WidgetColorSchemes };
}

/**
 * The `widget` directive compiles this function to a string that the widget extension evaluates.
 * Only its parameters and the `@expo/ui` imports are in scope there.
 */
export function IosHomeScreenWidget(
  { content }: IosHomeScreenWidgetProps,
  environment: WidgetEnvironment,
): ReactElement {
  'widget';
  if (!content) return <Spacer modifiers={[containerBackground('clear', 'widget')]} />;

  const colors = content.colorSchemes[environment.colorScheme ?? 'light'];
  const isSmall = environment.widgetFamily === 'systemSmall';
  const body = isSmall ? content.small : content.medium;
  const alignment = content.direction === 'rtl' ? 'trailing' : 'leading';

  // The extension has no localizations, so SwiftUI does not mirror it.
  const drawRow = (children: ReactElement[]): ReactElement => (
    <HStack spacing={5}>{content.direction === 'rtl' ? children.reverse() : children}</HStack>
  );

  const drawText = (
    text: string,
    color: string,
    fontOptions: Parameters<typeof font>[0],
    priority = 0,
  ): ReactElement => (
    <Text
      modifiers={[
        font(fontOptions),
        foregroundStyle(color),
        lineLimit(1),
        layoutPriority(priority),
      ]}
    >
      {text}
    </Text>
  );

  const drawItemRow = (row: WidgetRow): ReactElement => (
    <Link destination={row.url} modifiers={[frame({ height: 34 })]}>
      {drawRow([
        drawText(row.name, colors.text, { size: 15, weight: 'bold' }, 1),
        drawText(row.detail, colors.textSecondary, { size: 15 }),
        <Spacer />,
        drawText(row.durationText, colors.urgency[row.urgency], { size: 15, weight: 'bold' }, 2),
      ])}
    </Link>
  );

  const drawSummary = (summary: WidgetSummary): ReactElement[] => [
    <Spacer />,
    <Text
      modifiers={[
        font({ size: 56, weight: 'heavy' }),
        foregroundStyle(colors.urgency[summary.urgency]),
        lineLimit(1),
        minimumScaleFactor(0.5),
      ]}
    >
      {summary.dayCountText}
    </Text>,
    drawText(summary.caption, colors.textSecondary, { size: 15 }),
  ];

  const drawMessage = (message: WidgetMessage): ReactElement[] => [
    <Spacer />,
    <Image
      systemName={message.icon === 'check' ? 'checkmark.circle' : 'hourglass'}
      size={32}
      color={colors.primary}
    />,
    <Spacer />,
    <Text
      modifiers={[
        font({ size: 17, weight: 'bold' }),
        foregroundStyle(colors.text),
        multilineTextAlignment(alignment),
        minimumScaleFactor(0.7),
      ]}
    >
      {message.text}
    </Text>,
  ];

  const heading = drawText(body.heading, colors.textSecondary, { size: 13, weight: 'semibold' });
  const addButton = (
    <Link destination={content.addLink.url} modifiers={[accessibilityLabel(content.addLink.label)]}>
      <Image
        systemName="plus"
        size={17}
        color={colors.primary}
        modifiers={[
          frame({
            width: 44,
            height: 24,
            alignment: content.direction === 'rtl' ? 'leading' : 'trailing',
          }),
        ]}
      />
    </Link>
  );

  return (
    <VStack
      alignment={alignment}
      spacing={0}
      modifiers={[
        // iOS 16 adds no content margins.
        padding({ all: environment.widgetContentMargins ? 0 : 16 }),
        containerBackground(colors.surface, 'widget'),
        widgetURL(body.url),
      ]}
    >
      {drawRow(isSmall ? [heading, <Spacer />] : [heading, <Spacer />, addButton])}
      {body.type === 'summary' && drawSummary(body)}
      {body.type === 'message' && drawMessage(body)}
      {body.type === 'list' && [body.rows.map(drawItemRow), <Spacer minLength={0} />]}
    </VStack>
  );
}
