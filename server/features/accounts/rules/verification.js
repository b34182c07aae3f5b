import { isAtDomain } from '#domain/accounts.js';
import { DAY } from '#domain/time.js';
import { ApiError, fieldError } from '#server/support/errors.js';
import { spend } from '#server/support/limits.js';
import { mailCode, reserveMail } from './codeMail.js';
import { issueCode, redeemCode } from './codes.js';
import { changeUser, readProfile } from './profile.js';

const purpose = 'verify';
const REQUESTS_PER_ACCOUNT = { name: 'verification', max: 10, window: DAY };

/** Mails a code to a university address. The address itself is not kept. */
export async function requestVerification(context, userId, email) {
  const { university, language } = await readProfile(context, userId);
  if (!university.emailDomains.some((domain) => isAtDomain(email, domain))) {
    throw fieldError(
      400,
      'email',
      'not_university_email',
      'Use an address at your university’s domain.'
    );
  }
  await reserveMail(context, email);
  await spend(context, REQUESTS_PER_ACCOUNT, userId);
  const code = await issueCode(context, {
    userId,
    purpose,
    subject: university.id,
  });
  if (!(await mailCode(context, { to: email, language, purpose, code }))) {
    throw new ApiError(
      502,
      'mail_failed',
      'The email could not be sent. Try again later.'
    );
  }
}

export async function confirmVerification(context, userId, code) {
  const verifiedUniversityId = await redeemCode(context, {
    userId,
    purpose,
    code,
  });
  await changeUser(context, userId, { verifiedUniversityId });
  return readProfile(context, userId);
}
