import { MAX_LENGTHS } from '../contracts';
import { truncateText } from '../text';

const APP_URL = /^iou:\/{2,3}([^?#]*?)\/?(?:\?([^#]*))?(?:#.*)?$/is;
const ITEM_ROUTE = /^items\/[\w-]+$/;
/** The URL with which expo-sharing opens the app. The content itself is in the share inbox. */
const SHARE_ROUTE = 'expo-sharing';
/** Matches no route, so the router shows the not-found screen. */
const NOT_FOUND_PATH = '/not-found';

/** Quick Add only prefills from its parameters. It never saves without a tap. */
export function buildQuickAddPath(text = '', personName = ''): string {
  const query = Object.entries({ text, personName })
    .filter(([, value]) => value !== '')
    .map(
      ([name, value]) =>
        `${name}=${encodeURIComponent(truncateText(value, MAX_LENGTHS.quickAddText))}`,
    )
    .join('&');
  return query === '' ? '/quick-add' : `/quick-add?${query}`;
}

/** Turns a route path such as `/quick-add` into a URL that opens the app. */
export function buildAppUrl(path: string): string {
  return `iou:/${path}`;
}

export function isShareUrl(url: string): boolean {
  return url === buildAppUrl(`/${SHARE_ROUTE}`);
}

/**
 * Returns the route path that an incoming `url` opens, or `null` when it needs no navigation, as
 * for a sign-in callback. Any app or web page can send a URL, so only three routes are reachable.
 */
export function resolveAppUrl(url: string): string | null {
  const [, route, query] = APP_URL.exec(url) ?? [];
  if (route === undefined || route === SHARE_ROUTE || route === 'expo-development-client') {
    return null;
  }
  if (route === 'quick-add') return buildQuickAddPath(new URLSearchParams(query).get('text') ?? '');
  return route === '' || ITEM_ROUTE.test(route) ? `/${route}` : NOT_FOUND_PATH;
}
