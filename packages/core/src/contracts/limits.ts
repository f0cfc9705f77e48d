/** Maximum lengths in UTF-16 code units, shared by the forms and the request schemas. */
export const MAX_LENGTHS = {
  title: 80,
  personName: 80,
  contact: 254,
  itemDescription: 500,
  notes: 2000,
  paymentNote: 200,
  workspaceName: 40,
  displayName: 80,
  replyMessage: 500,
  bankDetails: 500,
  quickAddText: 2000,
} as const;

export const MAX_PUSH_MUTATION_COUNT = 500;

export const MAX_CHECKPOINT_COUNT = 16;
