export type Mailer = object;
