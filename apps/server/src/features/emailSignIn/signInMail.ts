import {
  getTextDirection,
  SIGN_IN_CODE_LIFETIME_MINUTES as MINUTES,
  type Locale,
  type SignInCodeRequest,
} from '@iou/core';
import { html } from 'hono/html';
import type { Mail } from '../../services/mailer';

interface MailText {
  /** Holds no code, because mail providers log subjects. */
  subject: string;
  introduction: string;
  validity: string;
  disclaimer: string;
}

const MAIL_TEXTS: Record<Locale, MailText> = {
  en: {
    subject: 'Your IOU sign-in code',
    introduction: 'Your sign-in code is:',
    validity: `It works once, for ${MINUTES} minutes. Don’t share it with anyone.`,
    disclaimer: 'If you didn’t ask for a code, you can ignore this email.',
  },
  es: {
    subject: 'Tu código de acceso a IOU',
    introduction: 'Tu código de acceso es:',
    validity: `Sirve una sola vez y caduca en ${MINUTES} minutos. No lo compartas con nadie.`,
    disclaimer: 'Si no pediste ningún código, puedes ignorar este correo.',
  },
  hi: {
    subject: 'आपका IOU साइन-इन कोड',
    introduction: 'आपका साइन-इन कोड है:',
    validity: `यह ${MINUTES} मिनट तक, सिर्फ़ एक बार काम करेगा। इसे किसी को न बताएँ।`,
    disclaimer: 'अगर आपने कोड नहीं माँगा था, तो इस ईमेल को अनदेखा कर दें।',
  },
  ur: {
    subject: 'آپ کا IOU سائن اِن کوڈ',
    introduction: 'آپ کا سائن اِن کوڈ ہے:',
    validity: `یہ ${MINUTES} منٹ تک، صرف ایک بار کام کرے گا۔ اسے کسی کو نہ بتائیں۔`,
    disclaimer: 'اگر آپ نے کوڈ نہیں مانگا تھا تو اس ای میل کو نظر انداز کر دیں۔',
  },
  ar: {
    subject: 'رمز تسجيل الدخول إلى IOU',
    introduction: 'رمز تسجيل الدخول الخاص بك هو:',
    validity: `يُستخدم مرة واحدة وتنتهي صلاحيته بعد ${MINUTES} دقائق. لا تشاركه مع أحد.`,
    disclaimer: 'إذا لم تطلب رمزًا، فيمكنك تجاهل هذه الرسالة.',
  },
};

export async function buildSignInMail(
  { email, locale }: SignInCodeRequest,
  code: string,
): Promise<Mail> {
  const { subject, introduction, validity, disclaimer } = MAIL_TEXTS[locale];
  // Mail clients drop style sheets and the root element, so styles and direction are inline.
  const body = await html`<div
    lang="${locale}"
    dir="${getTextDirection(locale)}"
    style="max-width: 420px; margin: auto; padding: 24px; font: 16px/1.5 system-ui, sans-serif"
  >
    <p>${introduction}</p>
    <p style="margin: 16px 0; font-size: 40px; font-weight: 800; letter-spacing: 6px">${code}</p>
    <p>${validity}</p>
    <p style="font-size: 14px">${disclaimer}</p>
  </div>`;
  return {
    to: email,
    subject,
    text: [`${introduction} ${code}`, validity, disclaimer].join('\n\n'),
    html: body.toString(),
  };
}
