import { isolateText, LOCALES, type EventContent, type LinkResponse } from '@iou/core';
import { buildEvent } from '@iou/core/test';
import { expect, test } from 'vitest';
import { buildLinkResponseAlert } from './linkResponseAlert';

const buildResponse = (content: EventContent) => buildEvent(content) as LinkResponse;

test('shows the markup of a title and a reply as text', () => {
  const reply = buildResponse({ type: 'link_reply', payload: { message: '<i>soon</i>' } });

  const { body } = buildLinkResponseAlert('<b>Rent</b>', reply, 'en');

  expect(body).toBe(`${isolateText('<b>Rent</b>')}: ${isolateText('<i>soon</i>')}`);
});

test('has a different text in each language', () => {
  const done = buildResponse({ type: 'link_done', payload: {} });

  const bodies = LOCALES.map((locale) => buildLinkResponseAlert('Rent', done, locale).body);

  expect(new Set(bodies).size).toBe(LOCALES.length);
});
