import { describe, expect, test } from 'vitest';
import { analyzeText, extractTasks } from '../testing/transcripts.js';

function extractTitles(transcript: string): string[] {
  return extractTasks(transcript).map(({ title }) => title);
}

describe('a task', () => {
  test.each([
    ['a promise', "I'll email you the contract.", 'Email the contract'],
    ['a request', 'Could you sign your consent form, please?', 'Sign the consent form'],
    ['a polite request', 'Would you mind sending the invoice?', 'Send the invoice'],
    ['an offer', 'I can get you a quote.', 'Send a quote'],
    ['an obligation', 'I need to renew the permit.', 'Renew the permit'],
    ['an imperative', 'Order more toner.', 'Order more toner'],
    ['a dictated list item', 'Buy milk.', 'Buy milk'],
    ['an unlisted verb', "I'll sand the door.", 'Sand the door'],
    ['an informal verb', "I'll flick the report over to you.", 'Send the report'],
    ['an idiom for posting', "I'll pop the keys in the post.", 'Post the keys'],
    ['an implied delivery', "I need the drawings. | You'll have them soon.", 'Send the drawings'],
    [
      'a pronoun',
      "We need a copy of your licence. | I'll email it.",
      'Email a copy of the licence',
    ],
    ['a need', 'I need your signed lease by Friday.', 'Send the signed lease'],
    ['a need for money', "We'll need a deposit by Friday.", 'Pay a deposit'],
    ['a need for information', 'I need your mileage by Friday.', 'Provide the mileage'],
    ['a need for someone', 'Someone needs to renew the permit.', 'Renew the permit'],
    ['a need for work', 'We need the garage cleared by Friday.', 'Clear the garage'],
    ['a passive obligation', 'The deposit has to be paid by Friday.', 'Pay the deposit'],
    ['a payment that is due', 'The balance is due on Friday.', 'Pay the balance'],
    ['a plan in progress', "I'm ordering the part today.", 'Order the part'],
    ['a plan in the present tense', 'I send the scan tonight.', 'Send the scan'],
    [
      'a possessive heard as a plural',
      "i'll email the sellers disclosure",
      'Email the sellers disclosure',
    ],
    ['a stutter', "I'll email the, the contract.", 'Email the contract'],
    ['a second verb', "I'll book you in and send the forms.", 'Send the forms'],
    ['work to be arranged', "I'll get the permit renewed.", 'Renew the permit'],
    ['an expected delivery', "You'll have the report by Friday.", 'Send the report'],
    ['an acknowledged instruction', 'Shut the windows. | Will do.', 'Shut the windows'],
    ['a polite condition', 'If you get a minute, email me the plans.', 'Email the plans'],
    ['a run-on imperative', 'that is all just upload the receipts', 'Upload the receipts'],
    [
      'a substitute for a noun',
      "Your certificate has expired. | I'll send a new one.",
      'Send the certificate',
    ],
    [
      'a noun that needs a complement',
      "I've lost the invoice. | I'll post you a copy.",
      'Post a copy of the invoice',
    ],
    [
      'a request and the means of meeting it',
      "Can you send some samples? | I'll have my driver leave a box.",
      'Send some samples',
    ],
    [
      'a request and its answer',
      "Can you send the photos? | Yes, I'll send them.",
      'Send the photos',
    ],
  ])('comes from %s', (_, transcript, title) => {
    expect(extractTitles(transcript)).toEqual([title]);
  });

  test.each([
    ['an action within the call', 'Let me check the diary. Can you spell your name?'],
    ['the booking itself', "I'll book you in and put that in the diary."],
    ['an idiom', "I'll let you go. I'll see you later."],
    ['a refused request', "Can you send the photos? | No, I don't have any."],
    ['a declined offer', "I'll refund the fee. | No need."],
    ['a condition', "If it leaks again, I'll replace the valve."],
    ['a habit', 'I will always send the invoice.'],
    ['an excuse', 'I have to pick up the kids.'],
    ['a remark about the appointment', "See you Friday at two. | I'll put the kettle on."],
    ['the cancellation itself', "I'll give your slot to the waiting list."],
    ['a dispatched worker', "I'll send a technician."],
    ['directions for the call', 'Friday at two? | Yes. | Okay, ring my mobile.'],
    ['the reason for the call', "I'm calling today about the invoice."],
    ['a past action', 'I sent the invoice.'],
    ['unclear words', "i'll send the giraffe~0.1"],
  ])('does not come from %s', (_, transcript) => {
    expect(extractTitles(transcript)).toEqual([]);
  });

  test('is split from a second one in the same clause', () => {
    expect(extractTitles("I'll print the plans and call the council.")).toEqual([
      'Print the plans',
      'Call the council',
    ]);
  });

  test('can act on the result of another', () => {
    expect(
      extractTitles("I'll email the lease today. | Thanks. | Please sign it by Friday."),
    ).toEqual(['Email the lease', 'Sign the lease']);
  });

  test('needs confirmation when its pronoun is unclear', () => {
    expect(extractTasks("I like the ladder. | Good. I'll return it.")).toMatchObject([
      { title: 'Return the ladder', needsConfirmation: true },
    ]);
  });

  test('names the contact in a callback', () => {
    expect(extractTasks("I'll ring you on Thursday.", { contactName: 'Dana Reyes' })).toMatchObject(
      [{ title: 'Call Dana back' }],
    );
  });
});

describe('the due date', () => {
  test.each([
    ["I'll send the quote by Thursday.", '2027-01-14'],
    ["I'll send the quote by end of day.", '2027-01-11'],
    ["I'll send the quote this week.", '2027-01-15'],
    ["I'll send the quote right away.", '2027-01-11'],
    ["I'll send the quote in the morning.", '2027-01-12'],
    ["I'll send the quote as soon as we hang up.", '2027-01-11'],
    ["I'll send the quote before I go home.", '2027-01-11'],
    ["I need the quote by Friday. | I'll send it tonight.", '2027-01-15'],
    ["Meet Thursday the 21st at two. | Yes. I'll send the quote Thursday.", '2027-01-14'],
    ["There's a deposit, due by Friday. | I'll pay the deposit.", '2027-01-15'],
    ["Tomorrow I'll send the quote.", '2027-01-12'],
    ['Please send the quote. We need it by the 20th.', '2027-01-20'],
    ["Can you send the quote? | I'll do it on Wednesday.", '2027-01-13'],
    ["I'll send the quote. | By when? | Wednesday.", '2027-01-13'],
    ["See you Friday at two. | I'll send the quote before then.", '2027-01-15'],
  ])('of "%s" is %s', (transcript, date) => {
    expect(extractTasks(transcript)).toMatchObject([
      { dueAt: `${date}T09:00:00-05:00`, allDay: true },
    ]);
  });

  test('has a time when the deadline names one', () => {
    expect(extractTasks("I'll send the quote by noon tomorrow.")).toMatchObject([
      { dueAt: '2027-01-12T12:00:00-05:00', allDay: false },
    ]);
  });

  test('is absent without a deadline', () => {
    expect(extractTasks("I'll send the quote.")[0]).not.toHaveProperty('dueAt');
  });

  test('is not read as an appointment', () => {
    expect(analyzeText("I'll send the quote on Thursday. | Great.").items).toMatchObject([
      { kind: 'task' },
    ]);
  });
});

test('a callback at a clock time is an event', () => {
  expect(analyzeText("I'll ring you tomorrow at four. | Okay.").items).toMatchObject([
    { kind: 'event', title: 'Call' },
  ]);
});

test('a callback whose time is settled next is an event', () => {
  expect(analyzeText("I'll ring you on Wednesday. Quarter to nine? | Okay.").items).toMatchObject([
    { kind: 'event' },
  ]);
});

test('a task that was heard once, unclearly, needs confirmation', () => {
  expect(extractTasks("i'll send the quote~0.5")).toMatchObject([{ needsConfirmation: true }]);
});

test('a task that was heard twice needs no confirmation', () => {
  expect(extractTasks("please send the quote~0.5 | i'll send the quote~0.5")).toMatchObject([
    { needsConfirmation: false },
  ]);
});

test('cancelling a scheduled event is no task', () => {
  const existingEvents = [
    { id: 'review', title: 'Budget review', startAt: '2027-01-14T14:00:00-05:00' },
  ];

  const tasks = extractTasks("I'm going to cancel our budget review on Thursday. | Okay.", {
    existingEvents,
  });

  expect(tasks).toEqual([]);
});
