import { getFirstName, removeBidiControls, type Profile } from '@iou/core';
import { html } from 'hono/html';
import type { OwnerMessages, PageMessages } from './messages';

export type Html = ReturnType<typeof html>;

/** Replaces each `{key}` of `message` with its value, escaped and isolated from the text direction. */
export function renderMessage(message: string, values: Record<string, string>): Html {
  // `split` puts the captured keys at the odd indexes.
  const parts = message
    .split(/\{(\w+)\}/)
    .map((part, index) => (index % 2 === 0 ? part : html`<bdi>${values[part]}</bdi>`));
  return html`${parts}`;
}

/** `name` is the first name only, and empty when the account has no name. */
export function describeOwner(
  owner: Profile,
  messages: PageMessages,
): { name: string; ownerMessages: OwnerMessages } {
  const name = getFirstName(removeBidiControls(owner.displayName));
  return { name, ownerMessages: name === '' ? messages.unnamedOwner : messages.namedOwner };
}
