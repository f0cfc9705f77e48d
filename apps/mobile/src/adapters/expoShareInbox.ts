import type { ShareInbox } from '../services/shareInbox';

export function createExpoShareInbox(): ShareInbox {
  return {};
}
