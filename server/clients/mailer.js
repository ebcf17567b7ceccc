import { createTransport } from 'nodemailer';

export function createMailer({ smtpUrl, mailFrom }) {
  const transport = createTransport(smtpUrl);
  return {
    sendMail: ({ to, subject, text }) => transport.sendMail({ from: mailFrom, to, subject, text }),
  };
}
