import type { LegalTexts } from './legalTexts';

export const en: LegalTexts = {
  languageLabel: 'Language',
  privacy: {
    title: 'Privacy policy',
    summary:
      'IOU stores what you enter so that it can sync, remind you and serve your payback links. It shows no ads, does not track you and does not sell your data.',
    sections: {
      stored: [
        'What our server stores',
        'Your account: the identifier and email address from your sign-in, your name, language, currency, digest time, time zone and any payment details you save. For each signed-in device, a session and its notification token. For Apple sign-in, a token that lets us disconnect IOU from your Apple Account.',
        'Your records: workspaces and items, with the names, contacts, amounts, notes, payments, history, replies and photos in them. They are not end-to-end encrypted.',
        'Your purchases: the product, its status and the store’s receipt. We never see your card.',
        'To limit abuse, request counters under a hash of your IP address, email address or account, for about a day at most. Our request logs hold no addresses and none of your records.',
      ],
      device: [
        'What stays on your phone',
        'Screenshots are read on your phone and are not uploaded. IOU keeps only the contact you pick, never your address book. Reminders are scheduled on your phone. Nudges go out through the app you choose, and only when you send them.',
      ],
      links: [
        'What a payback link shows',
        'Anyone with the link sees the item’s title, the remaining amount and your first name, and your payment details if you turn them on for that link. Their answer is saved with your item. The page sets no cookies. A link closes after 60 days, when you resolve the item or when you revoke it.',
      ],
      recipients: [
        'Who else receives data',
        'Apple and Google handle their own sign-in and purchases. If you dictate, your phone’s speech service may receive the audio. Google’s text recognition library may send Google diagnostics, but not your images or text.',
        'Our email provider receives your address and sign-in code. When someone answers a link, Expo and Apple or Google deliver the notification, which holds the item’s title and the answer.',
        'When you tap Write, an AI provider may receive the item’s kind, title, remaining amount, waiting time and promised date, whether it is partly paid, the number of earlier nudges, and the tone and language. It does not receive the person, contact or notes fields.',
      ],
      deletion: [
        'Exporting and deleting your data',
        'In Settings, “Export my data” gives you your records as a file, and “Delete account” removes your account, records and photos from the server. Deleting an item removes its payments, history, links and photos. Copies in backups remain until those backups expire.',
        'If you no longer have the app, install it and sign in again, or ask us to delete your account.',
      ],
      contact: [
        'Contact',
        'For questions and requests about your data, use the support contact on IOU’s App Store or Google Play page.',
      ],
    },
  },
  terms: {
    title: 'Terms of use',
    summary: 'These terms apply when you use the IOU app or one of its payback links.',
    sections: {
      service: [
        'What IOU does',
        'IOU keeps your own record of what you are owed and helps you follow up. It does not lend, hold, move or collect money. A record or a link answer is not proof of a debt, and nothing in IOU is legal or financial advice.',
      ],
      content: [
        'Your content and messages',
        'What you enter remains yours. You let us store and process it only to run IOU.',
        'You are responsible for what you record and send. Read each suggested message first: it can be wrong. Don’t use IOU to harass or deceive anyone, or to break the law.',
      ],
      purchases: [
        'IOU Pro',
        'Pro is sold through the App Store or Google Play, monthly, yearly or as one lifetime payment, at the price shown before you buy. A purchase belongs to one IOU account.',
        'A subscription renews automatically until you cancel it in your store account, at least 24 hours before it renews. Refunds follow the store’s rules. When Pro ends, you can still read, edit, resolve and export everything.',
      ],
      availability: [
        'Availability',
        'IOU is provided as it is. Sync can be interrupted, and your phone can delay or drop a reminder. As far as the law allows, we are not liable for missed reminders, unpaid debts or lost data. Your rights as a consumer are not affected.',
      ],
      termination: [
        'Ending your account',
        'You can delete your account in Settings at any time. That does not cancel a subscription: cancel it in the store. We may close an account that breaks these terms.',
      ],
    },
  },
};
