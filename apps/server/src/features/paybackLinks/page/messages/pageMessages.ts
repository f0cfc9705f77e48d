/** A message that must contain the placeholder `{Key}`. */
type MessageWith<Key extends string> = `${string}{${Key}}${string}`;

export type OwnerMessages<Message = string> = Record<
  'pageTitle' | 'introduction' | 'privacyNote' | 'deliveryNote',
  Message
>;

interface NoticeMessages {
  title: string;
  body: string;
}

/** The wording is neutral about the gender of the owner and of the visitor. */
export interface PageMessages {
  namedOwner: OwnerMessages<MessageWith<'name'>>;
  unnamedOwner: OwnerMessages;
  previewDescription: string;
  language: string;
  amountCaption: string;
  fullyPaid: string;
  paymentMethods: string;
  bankTransfer: string;
  pay: string;
  copy: string;
  copied: string;
  done: string;
  moreTime: string;
  dateLabel: string;
  dateHint: string;
  dateError: MessageWith<'minDate'> & MessageWith<'maxDate'>;
  sendDate: string;
  reply: string;
  replyLabel: string;
  replyHint: MessageWith<'maxLength'>;
  replyError: MessageWith<'maxLength'>;
  sendReply: string;
  thanks: string;
  newDate: MessageWith<'date'>;
  back: string;
  retry: string;
  unsentMessage: string;
  closed: NoticeMessages;
  dailyLimit: NoticeMessages;
  failure: NoticeMessages;
}
