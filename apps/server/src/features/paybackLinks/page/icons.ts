import { html } from 'hono/html';
import type { Html } from './markup';

/** Path data of Lucide icons (ISC licence), on a 24 by 24 grid. */
const ICON_PATHS = {
  check: 'M20 6 9 17l-5-5',
  calendarClock:
    'M16 2v3M8 2v3M3 9h9.9M21 8.9V5a2 2 0 0 0-2-2H5a2 2 0 0 0-2 2v14a2 2 0 0 0 2 2h3.9M17 15.5v1.7l1 .6M12 17a5 5 0 1 0 10 0a5 5 0 1 0-10 0',
  reply: 'M20 18v-2a4 4 0 0 0-4-4H4M9 17l-5-5 5-5',
  copy: 'M10 8h10a2 2 0 0 1 2 2v10a2 2 0 0 1-2 2H10a2 2 0 0 1-2-2V10a2 2 0 0 1 2-2M4 16a2 2 0 0 1-2-2V4a2 2 0 0 1 2-2h10a2 2 0 0 1 2 2',
  lock: 'M7 11V7a5 5 0 0 1 10 0v4M5 11h14a2 2 0 0 1 2 2v7a2 2 0 0 1-2 2H5a2 2 0 0 1-2-2v-7a2 2 0 0 1 2-2',
  clock: 'M12 6v6l4 2M2 12a10 10 0 1 0 20 0a10 10 0 1 0-20 0',
  alert: 'M12 8v4M12 16h.01M2 12a10 10 0 1 0 20 0a10 10 0 1 0-20 0',
};

export type IconName = keyof typeof ICON_PATHS;

export function renderIcon(name: IconName): Html {
  return html`<svg class="icon-${name}" viewBox="0 0 24 24" aria-hidden="true">
    <path d="${ICON_PATHS[name]}" />
  </svg>`;
}
