import { asRead } from '#domain/text.js';
import { ApiError } from '#server/support/errors.js';
import { findArabicAbuse } from './textCheck/arabic.js';
import { findArabiziAbuse } from './textCheck/arabizi.js';
import { findEmails, findPhones } from './textCheck/contacts.js';
import { findEnglishAbuse } from './textCheck/english.js';

const ADVICE = {
  abuse: (words) =>
    `Rephrase without ${words}: say what happened and how it affected you.`,
  phone: (words) => `Remove the phone number ${words}.`,
  email: (words) => `Remove the email address ${words}.`,
};

/** What keeps a text from being published, as `[{ kind, words }]`. */
export function findProblems(text) {
  const plain = asRead(text);
  return Object.entries({
    abuse: [
      ...findEnglishAbuse(plain),
      ...findArabicAbuse(plain),
      ...findArabiziAbuse(plain),
    ],
    phone: findPhones(plain),
    email: findEmails(plain),
  })
    .filter(([, words]) => words.length > 0)
    .map(([kind, words]) => ({ kind, words: [...new Set(words)] }));
}

/** Answers 422, beside `field`, for abuse, a phone number or an email address. */
export function requirePublishable(text, field = 'text') {
  const problems = findProblems(text);
  if (problems.length === 0) return;
  const code = 'text_refused';
  const message = problems
    .map(({ kind, words }) =>
      ADVICE[kind](words.map((word) => `“${word}”`).join(', '))
    )
    .join(' ');
  throw new ApiError(422, code, message, {
    fields: { [field]: { code, message, problems } },
  });
}
