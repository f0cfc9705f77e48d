import { resolveAppUrl } from '@iou/core';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { findCurrentEntry, type WidgetEntry } from '../../../apps/mobile/src/widgets/widgetContent';
import type { PanelProps } from './panelProps';

interface WidgetLine {
  text: string;
  url: string;
}

function describeBody(body: WidgetEntry['small' | 'medium']): WidgetLine[] {
  const { heading, url } = body;
  if (body.type === 'message') return [{ text: `${heading}: ${body.text}`, url }];
  if (body.type === 'summary')
    return [{ text: `${heading}: ${body.dayCountText} ${body.caption}`, url }];
  const rows = body.rows.map((row) => ({
    text: `${row.name} ${row.detail}: ${row.durationText}`,
    url: row.url,
  }));
  return [{ text: heading, url }, ...rows];
}

/** Lists each widget's text for the simulated date. A button does what a tap on the widget would. */
export function WidgetsSection({ services, controls }: PanelProps): ReactNode {
  const { entries } = useStore(services.widgets.state);
  // Re-renders when the simulated date changes.
  useStore(controls);
  const entry = findCurrentEntry(entries, services.clock.getTime());
  if (!entry) return null;

  const { title, subtitle, url } = entry.lockScreen;
  const linesByWidget = {
    'Small widget': describeBody(entry.small),
    'Medium widget': describeBody(entry.medium),
    'Lock Screen widget': [{ text: `${title}: ${subtitle}`, url }],
  };
  return Object.entries(linesByWidget).map(([widgetName, lines]) => (
    <section key={widgetName}>
      <h2>{widgetName}</h2>
      {lines.map((line) => (
        <div key={line.url}>
          <button
            dir={entry.direction}
            onClick={() => router.navigate(resolveAppUrl(line.url) ?? '/')}
          >
            {line.text}
          </button>
        </div>
      ))}
    </section>
  ));
}
