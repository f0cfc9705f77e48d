import {
  isLinkResponse,
  updateProfile,
  type ItemDraft,
  type PaybackLinkResponse,
  type ProfileFields,
} from '@iou/core';
import type { TestServer } from './testServer';
import { createTestUser } from './testUser';

/** Creates a user, an item of theirs and its payback link. */
export async function createTestLink(
  server: Pick<TestServer, 'url' | 'services'>,
  overrides: { item?: Partial<ItemDraft>; profile?: Partial<ProfileFields> } = {},
) {
  const user = await createTestUser(server);
  if (overrides.profile) {
    const { profile } = await user.getDataset();
    await user.pushMutations(updateProfile(profile!, overrides.profile, user.getContext()));
  }
  const item = await user.addItem(overrides.item);
  const linkPath = `/items/${item.id}/payback-link`;
  const { link, url }: PaybackLinkResponse = (await user.request.post(linkPath).expect(200)).body;
  const pagePath = `/p/${link.token}`;

  async function getResponses() {
    return (await user.getItem(item.id)).events.filter(isLinkResponse);
  }

  async function showPaymentMethods() {
    await user.request.patch(linkPath).send({ includesPaymentMethods: true }).expect(200);
  }

  const respondPath = `${pagePath}/respond`;
  return {
    user,
    item,
    link,
    url,
    linkPath,
    pagePath,
    respondPath,
    getResponses,
    showPaymentMethods,
  };
}
