import { SECOND } from '#domain/time.js';

/** Sends plain text through the operator's mail server; null if none is set. */
export function createMailer({ smtpUrl, mailFrom }) {
  if (!smtpUrl) return null;
  return {
    async send({ to, subject, text }) {
      const { createTransport } = await import('nodemailer');
      const transport = createTransport({
        url: smtpUrl,
        connectionTimeout: 10 * SECOND,
        socketTimeout: 10 * SECOND,
      });
      await transport.sendMail({ from: mailFrom, to, subject, text });
    },
  };
}
