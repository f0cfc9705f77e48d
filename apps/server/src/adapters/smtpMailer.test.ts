import { expect, test } from 'vitest';
import { startSmtpServer } from '../../test/smtpServer';
import { readConfiguration } from '../configuration';
import { createSmtpMailer, mailerVariables } from './smtpMailer';

const smtp = await startSmtpServer();
const MAIL = { to: 'aisha@example.com', subject: 'رمز', text: 'कोड', html: '<p>Código</p>' };

test('delivers the sender, subject and both bodies in UTF-8', async () => {
  await createSmtpMailer(smtp.configuration).sendMail(MAIL);

  expect(await smtp.receiveMail(MAIL.to)).toMatchObject({
    from: { value: [{ name: 'IOU', address: 'no-reply@iou.example' }] },
    subject: MAIL.subject,
    text: MAIL.text,
    html: MAIL.html,
  });
});

test('refuses a server without TLS by default', async () => {
  const { SMTP_REQUIRE_TLS, ...environment } = smtp.configuration;

  const delivery = createSmtpMailer(readConfiguration(mailerVariables, environment)).sendMail(MAIL);

  await expect(delivery).rejects.toThrow('code ETLS');
});

test('reports a refusal without the recipient', async () => {
  smtp.refusedAddresses.add(MAIL.to);

  const delivery = createSmtpMailer(smtp.configuration).sendMail(MAIL);

  await expect(delivery).rejects.toThrow(/^SMTP delivery failed: code EENVELOPE, reply 550$/);
});
