import type { NudgePhrases } from './nudgePhrases';

export const ENGLISH_PHRASES: NudgePhrases = {
  greetings: {
    friendly: 'Hey {name}!',
    polite: 'Hi {name},',
    professional: 'Hello {name},',
    firm: '{name},',
  },
  greetingWithoutName: 'Hello,',
  openers: {
    friendly: ['Hope you’re doing well.', 'Just a quick one.', 'Hope all’s good with you!'],
    polite: [
      'I hope your week is going well.',
      'I hope you don’t mind a small reminder.',
      'Sorry to bother you.',
    ],
    professional: [
      'I hope this message finds you well.',
      'This is a brief reminder.',
      'I am writing to follow up on an open matter.',
    ],
    firm: [
      'I need to get this sorted out.',
      'This needs your attention.',
      'I’ll get straight to the point.',
    ],
  },
  followUpOpeners: {
    friendly: [
      'Me again!',
      'Just bumping this in case it got buried.',
      'Checking back in on this.',
    ],
    polite: [
      'I’m just following up on my earlier message.',
      'Sorry to bring this up again.',
      'I wanted to check in once more.',
    ],
    professional: [
      'I am following up on my previous message.',
      'This is a further reminder.',
      'I am writing again, as this matter remains open.',
    ],
    firm: [
      'I’ve already written to you about this.',
      'I’m having to ask again.',
      'This is not my first reminder.',
    ],
  },
  partialPayment: 'Thanks for what you’ve paid so far.',
  quotedTitle: '“{title}”',
  titleFallbacks: {
    money: 'what I covered',
    item: 'what I lent you',
    refund: 'my purchase',
    delivery: 'my order',
    approval: 'my request',
    reply: 'my last message',
    promise: 'what we agreed',
    other: 'what we discussed',
  },
  statuses: {
    money: {
      informal: 'The payment for {title} is still open.',
      formal: 'The payment for {title} remains outstanding.',
    },
    moneyWithAmount: {
      informal: 'There’s still {amount} open for {title}.',
      formal: '{amount} is still outstanding for {title}.',
    },
    item: {
      informal: 'I think you still have {title}.',
      formal: 'I have not yet received {title} back.',
    },
    refund: {
      informal: 'I haven’t seen the refund for {title} yet.',
      formal: 'The refund for {title} has not been received.',
    },
    refundWithAmount: {
      informal: 'I haven’t seen the {amount} refund for {title} yet.',
      formal: 'The refund of {amount} for {title} has not been received.',
    },
    delivery: {
      informal: 'I’m still waiting for {title} to arrive.',
      formal: 'The delivery of {title} is still pending.',
    },
    approval: {
      informal: 'I’m still waiting for the go-ahead on {title}.',
      formal: 'The approval of {title} is still pending.',
    },
    reply: {
      informal: 'I haven’t heard back about {title} yet.',
      formal: 'I have not yet received a reply regarding {title}.',
    },
    promise: {
      informal: 'I was wondering how it’s going with {title}.',
      formal: 'I am still waiting for you to follow through on {title}.',
    },
    other: {
      informal: 'I wanted to check in about {title}.',
      formal: 'I am still waiting for an update on {title}.',
    },
  },
  describeWaitingTime: (formattedCount) => `It has now been ${formattedCount} days.`,
  missedPromises: {
    friendly: 'You’d mentioned {date}, so maybe it just slipped by.',
    polite: 'You had mentioned {date}, which has now passed.',
    professional: 'The agreed date, {date}, has passed.',
    firm: 'You promised it by {date}, and that date has passed.',
  },
  requests: {
    money: {
      friendly: 'Could you send it over when you get a sec?',
      polite: 'Could you let me know when you can send it?',
      professional: 'Please confirm when I can expect the payment.',
      firm: 'Please pay it today, or give me a definite date.',
    },
    item: {
      friendly: 'Could I grab it back sometime soon?',
      polite: 'Could you let me know when I could have it back?',
      professional: 'Please let me know when it can be returned.',
      firm: 'Please return it within the next two days.',
    },
    refund: {
      friendly: 'Could you take a quick look?',
      polite: 'Could you please check where it stands?',
      professional: 'Please confirm its status and when it will be issued.',
      firm: 'Please issue it now and confirm once it is done.',
    },
    delivery: {
      friendly: 'Any idea when it’ll get here?',
      polite: 'Could you let me know when to expect it?',
      professional: 'Please confirm the expected delivery date.',
      firm: 'Please give me a definite delivery date today.',
    },
    approval: {
      friendly: 'Could you take a look when you get a sec?',
      polite: 'Could you let me know if you need anything else from me?',
      professional: 'Please let me know when I can expect a decision.',
      firm: 'Please give me your decision by tomorrow.',
    },
    reply: {
      friendly: 'Let me know what you think when you can!',
      polite: 'Could you get back to me when you have a moment?',
      professional: 'I would appreciate a response at your earliest convenience.',
      firm: 'Please reply today.',
    },
    promise: {
      friendly: 'Any news?',
      polite: 'Could you let me know when you expect to get to it?',
      professional: 'Please confirm when it will be completed.',
      firm: 'Please get it done, or give me a definite date today.',
    },
    other: {
      friendly: 'Any update?',
      polite: 'Could you let me know where things stand?',
      professional: 'Please let me know the current status.',
      firm: 'Please tell me today where this stands.',
    },
  },
  promiseConfirmations: {
    friendly: 'Are we still good for {date}?',
    polite: 'Could you confirm that {date} still works for you?',
    professional: 'Please confirm that the agreed date, {date}, still stands.',
    firm: 'We agreed on {date}, and I expect it by then.',
  },
  closings: {
    friendly: ['Thanks!', 'Thanks a lot!'],
    polite: ['Thank you!', 'I really appreciate it.'],
    professional: ['Thank you for your attention.', 'Thank you in advance.'],
    firm: ['Thank you.', 'I look forward to your answer.'],
  },
  listIntroductions: {
    informal: 'Here’s what’s still open between us:',
    formal: 'The following items are still outstanding:',
  },
  listPromise: 'promised for {date}',
  listTotal: 'Total: {amount}',
  listRequests: {
    friendly: 'Could you take a look when you get a sec?',
    polite: 'Could you let me know when you can get to these?',
    professional: 'Please confirm when I can expect each to be settled.',
    firm: 'Please settle these, or give me a definite date today.',
  },
  linkIntroduction: 'You can answer here, no app needed:',
  mailSubject: 'Reminder',
};
