/** Every sentence that version 1.0.0 could store. */

/** By the link that it had. A second text is how it reads now, where that differs. */
export const RELEASED_NOTICES: Record<string, (string | [string, string])[]> = {
  '/players/:id': ['{name} wants to connect.', 'You and {name} are now connected.'],
  '/chats/:id': ['{name} sent you a message.'],
  '/invites/:id': [
    '{name} invited you to play on {when}.',
    ...['accepted', 'declined', 'cancelled', 'joined', 'left'].map(
      (verb) => `{name} ${verb} the match on {when}.`,
    ),
    '{name} proposed another court for {when}.',
    '{name} proposed another time: {when}.',
    'Your match is coming up: {when}.',
  ],
  '/matches/:id': [
    ...['{name}', 'An organiser'].flatMap((sender) => [
      `${sender} sent a result for you to confirm.`,
      `${sender} sent a result again for you to confirm.`,
    ]),
    '{name} confirmed your match.',
    '{name} disputed a result that you entered.',
    'A match that you logged expired without a confirmation.',
    'One of your matches was struck out, and no longer counts.',
  ],
  '/tournaments': ['Taça d’Ouro was called off.'],
  '/tournaments/:id': [
    '{name} disputed a result that you entered.',
    '{name} invited you to play in Taça d’Ouro.',
    '{name} asked to join Taça d’Ouro.',
    '{name} asked to enter their child in Taça d’Ouro.',
    '{name} agreed to play in Taça d’Ouro.',
    ...['accepted', 'declined', 'removed'].map((verb) => `Your entry to Taça d’Ouro was ${verb}.`),
    'Your entry was withdrawn from Taça d’Ouro.',
    'Your entry was put back in Taça d’Ouro.',
    'An entrant left Taça d’Ouro.',
    'An entrant withdrew from Taça d’Ouro.',
    'The draw for Taça d’Ouro is out.',
    'Round 12 of Taça d’Ouro has a new date.',
    ...['{when}', 'no time yet'].flatMap((time) => [
      `Your match in Taça d’Ouro: ${time}.`,
      `Your match in Taça d’Ouro: ${time}, by the bar, ask for Zé.`,
    ]),
    'Taça d’Ouro has a new date, time or venue.',
    'Taça d’Ouro has ended, because its organiser left Letcord.',
  ],
  '/courts/:id': [
    ['A player reviewed your court.', 'A player reviewed a court.'],
    'We took down a court that you listed.',
    'We took down your review of a court.',
  ],
  '/courts/:id/reviews': [
    ['A court’s manager replied to your review.', 'The manager of a court replied to your review.'],
  ],
  '/courts/:id/edit': ['A court is now yours to manage. Add your contact to it.'],
  '/my-courts': [
    [
      'We handed a court that you listed to its manager.',
      'We handed a court, which you listed, to its manager.',
    ],
  ],
  '/club': ['You’ve been given a Club membership.'],
  '/club/membership': [
    'Your Club membership has run out. Renew within 3 days to keep your benefits.',
    'Your Club membership has ended. Everything free stays free.',
  ],
  '/club/events': ['“Sunset “doubles”” has been cancelled.'],
  '/club/events/:id': ['“Sunset doubles” has a new time or place.'],
  '/club/groups/:id': [['You now host “Sundays”.', 'You now host Sundays.']],
  '/ranking': [
    'On 9 March you turn 18 and join the adults. Your youth chats and invites close, and your points start at 0.',
    'On 31 December you move up to U16. Your points come with you.',
    'Happy birthday! You now play with the adults.',
    'Happy birthday! You now play in U18.',
  ],
  '/guardian': [
    '{name} asks you to contact a court.',
    '{name} asks you to enter them in an event.',
    '{name} is an adult now, and your access to their account has ended.',
    'The account of a child of yours was deleted.',
  ],
  '/guardian/children/:id': [
    '{name} has a new chat.',
    '{name} has agreed to meet someone for a match.',
    'On 1 January {name} turns 18. Their account becomes an adult’s, and your access ends.',
    'On 9 May {name} moves up to U18.',
    'We suspended {name}’s account.',
    'We lifted the suspension of {name}’s account.',
    '{name}’s account is on hold: their phone’s store account gives another age. They can appeal in the app.',
  ],
  '/terms': [
    'Thank you for your report. We’ve looked into it.',
    'Thank you for your report. We took down what you reported.',
    'We removed your photo and profile text, which broke our terms.',
    'We removed your reply to a review, which broke our terms.',
    ...['a message', 'an event', 'a group'].map(
      (thing) => `We removed ${thing} of yours that broke our terms.`,
    ),
  ],
};

/** Each was followed by "by {name}" where the report had an accused. */
export const RELEASED_REMOVALS = [
  'Removed a photo and profile text',
  'Removed a message',
  'Removed a court listed',
  'Removed a review',
  'Removed a reply',
  'Voided a match played',
  'Removed a tournament',
  'Removed a group hosted',
];

export const RELEASED_LOG_ENTRIES = [
  ...['Suspended', 'Restored', 'Answered'].map((verb) => `${verb} {name}`),
  ...['Confirmed', 'Corrected'].map((verb) => `${verb} the birth date of {name}`),
  ...RELEASED_REMOVALS.map((removal) => `${removal} by {name}`),
  ...['Published', 'Changed', 'Cancelled'].map((verb) => `${verb} a members’ event`),
  ...['Published', 'Changed', 'Removed'].map((verb) => `${verb} a perk`),
  'Deleted the account of {name}',
  'Made {name} an operator',
  'Took the operator role from {name}',
  'Handed a court to {name}',
  'Closed a report',
  'Closed a report about {name}',
  'Gave {name} a 12-month membership',
  'Took back the membership given to {name}',
  'Set the league fee to R$1,200.50',
  'Made leagues free to organise',
  'Marked a league’s fee as paid',
  'Marked a league’s fee as unpaid',
];
