import { truncateText, type TextDirection } from '@iou/core';
import type { ReactElement } from 'react';
import {
  FlexWidget,
  SvgWidget,
  TextWidget,
  type FlexWidgetProps,
  type TextWidgetStyle,
} from 'react-native-android-widget';
import { buildIconSvg } from './androidWidgetIcons';
import type { WidgetColors } from './widgetColors';
import type {
  WidgetEntry,
  WidgetLink,
  WidgetMessage,
  WidgetRow,
  WidgetSummary,
} from './widgetContent';

// The library calls these functions itself and draws a bitmap, so they cannot use hooks.

/** Android measures a row's name before its other texts, so a long one would push them out. */
const MAX_NAME_LENGTH = 16;

interface Appearance {
  colors: WidgetColors;
  direction: TextDirection;
}

function buildLinkProps(url: string, accessibilityLabel: string): FlexWidgetProps {
  return { clickAction: 'OPEN_URI', clickActionData: { uri: url }, accessibilityLabel };
}

function drawText(text: string, style: TextWidgetStyle, maxLines = 1): ReactElement {
  return <TextWidget text={text} maxLines={maxLines} truncate="END" style={style} />;
}

/** `flexibleText` takes the width that `start` and `end` leave. */
function drawRow(
  parts: { start?: ReactElement; flexibleText: ReactElement; end?: ReactElement },
  { direction }: Appearance,
  props: FlexWidgetProps = {},
): ReactElement {
  const alignItems = direction === 'rtl' ? 'flex-end' : 'flex-start';
  const middle = <FlexWidget style={{ flex: 1, alignItems }}>{parts.flexibleText}</FlexWidget>;
  const children = [parts.start, middle, parts.end];
  return (
    <FlexWidget
      {...props}
      style={{ width: 'match_parent', flexDirection: 'row', alignItems: 'center', ...props.style }}
    >
      {direction === 'rtl' ? children.reverse() : children}
    </FlexWidget>
  );
}

function drawItemRow(row: WidgetRow, appearance: Appearance): ReactElement {
  const { colors } = appearance;
  const boldText = { fontSize: 15, fontWeight: '700' } as const;
  const name =
    row.name.length > MAX_NAME_LENGTH ? `${truncateText(row.name, MAX_NAME_LENGTH)}…` : row.name;
  const parts = {
    start: drawText(name, { ...boldText, color: colors.text }),
    flexibleText: drawText(row.detail, {
      fontSize: 15,
      color: colors.textSecondary,
      paddingHorizontal: 5,
    }),
    end: drawText(row.durationText, { ...boldText, color: colors.urgency[row.urgency] }),
  };
  const linkProps = buildLinkProps(row.url, `${row.name}, ${row.detail}, ${row.durationText}`);
  return drawRow(parts, appearance, { ...linkProps, style: { flex: 1 } });
}

function drawSummary(summary: WidgetSummary, { colors }: Appearance): ReactElement[] {
  const color = colors.urgency[summary.urgency];
  return [
    <FlexWidget style={{ flex: 1 }} />,
    drawText(summary.dayCountText, { fontSize: 48, fontWeight: '800', color }),
    drawText(summary.caption, { fontSize: 15, color: colors.textSecondary }),
  ];
}

function drawMessage(message: WidgetMessage, { colors, direction }: Appearance): ReactElement[] {
  const textAlign = direction === 'rtl' ? 'right' : 'left';
  return [
    <FlexWidget style={{ flex: 1, justifyContent: 'center' }}>
      <SvgWidget
        svg={buildIconSvg(message.icon, colors.primary)}
        style={{ width: 36, height: 36 }}
      />
    </FlexWidget>,
    drawText(message.text, { fontSize: 17, fontWeight: '700', color: colors.text, textAlign }, 3),
  ];
}

function drawAddButton({ url, label }: WidgetLink, { colors }: Appearance): ReactElement {
  return (
    <FlexWidget
      {...buildLinkProps(url, label)}
      style={{ paddingHorizontal: 12, paddingVertical: 6 }}
    >
      <SvgWidget svg={buildIconSvg('plus', colors.primary)} style={{ width: 22, height: 22 }} />
    </FlexWidget>
  );
}

interface AndroidHomeScreenWidgetProps {
  entry: WidgetEntry;
  size: 'small' | 'medium';
  colors: WidgetColors;
}

export function AndroidHomeScreenWidget({
  entry,
  size,
  colors,
}: AndroidHomeScreenWidgetProps): ReactElement {
  const appearance = { colors, direction: entry.direction };
  const body = entry[size];
  const header = {
    flexibleText: drawText(body.heading, {
      fontSize: 13,
      fontWeight: '600',
      color: colors.textSecondary,
    }),
    end: size === 'medium' ? drawAddButton(entry.addLink, appearance) : undefined,
  };
  return (
    <FlexWidget
      {...buildLinkProps(body.url, describeBody(body))}
      style={{
        width: 'match_parent',
        height: 'match_parent',
        alignItems: entry.direction === 'rtl' ? 'flex-end' : 'flex-start',
        padding: 16,
        borderRadius: 20,
        backgroundColor: colors.surface,
      }}
    >
      {drawRow(header, appearance)}
      {body.type === 'summary' && drawSummary(body, appearance)}
      {body.type === 'message' && drawMessage(body, appearance)}
      {body.type === 'list' && body.rows.map((row) => drawItemRow(row, appearance))}
    </FlexWidget>
  );
}

/** A screen reader cannot read the bitmap. A list's rows have their own labels. */
function describeBody(body: WidgetEntry['small' | 'medium']): string {
  if (body.type === 'summary') return `${body.heading}, ${body.dayCountText} ${body.caption}`;
  return body.type === 'message' ? body.text : body.heading;
}
