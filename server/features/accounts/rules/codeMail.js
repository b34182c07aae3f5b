import { HOUR } from '#domain/time.js';
import { ApiError } from '#server/support/errors.js';
import { spend } from '#server/support/limits.js';
import { CODE_MINUTES } from './codes.js';

const MAILS_PER_RECIPIENT = { name: 'code-mail', max: 5, window: HOUR };

const WORDING = {
  en: {
    reset: 'Your code to reset your password',
    verify: 'Your code to confirm your university address',
    note: `It works once, for ${CODE_MINUTES} minutes. If you did not ask for it, ignore this message.`,
  },
  ar: {
    reset: 'رمز إعادة تعيين كلمة المرور',
    verify: 'رمز تأكيد بريدك الجامعي',
    note: `يُستخدم الرمز مرة واحدة خلال ${CODE_MINUTES} دقيقة. إن لم تطلبه فتجاهل هذه الرسالة.`,
  },
};

/** Refuses unless a code may be mailed to `email` now. */
export async function reserveMail(context, email) {
  if (!context.mailer) {
    throw new ApiError(
      409,
      'mail_not_set_up',
      'This server sends no email. Contact its operator.'
    );
  }
  await spend(context, MAILS_PER_RECIPIENT, email);
}

/** Resolves to whether the mail server took the message. */
export async function mailCode(
  { mailer, log },
  { to, language, purpose, code }
) {
  const { [purpose]: subject, note } = WORDING[language];
  try {
    await mailer.send({
      to,
      subject,
      text: `${subject}: ${code}\n\n${note}\n`,
    });
    return true;
  } catch (error) {
    // The error's text can hold the recipient.
    log.error(
      { code: error.code, responseCode: error.responseCode },
      'The mail server took no message'
    );
    return false;
  }
}
