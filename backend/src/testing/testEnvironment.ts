export function buildEnvironment(databaseUrl: string, smtpUrl: string) {
  return {
    DATABASE_URL: databaseUrl,
    SMTP_URL: smtpUrl,
    MAIL_FROM: 'Ringnote <sign-in@ringnote.example>',
    SECRET_KEY: '0123456789abcdef'.repeat(4),
    HOST: '127.0.0.1',
    PORT: '0',
  };
}
