export const SETTINGS_HELP = `
Settings come from the environment, or from .env in the current folder:
  PORT           port to listen on (3000)
  HOST           address to listen on (127.0.0.1)
  DATA_DIR       folder for the SQLite database and media (./data)
  DATABASE_URL   use PostgreSQL: postgres://user:password@host/name
  TRUST_PROXY    addresses or number of the proxies in front, or true
  SMTP_URL       mail server for one-time codes: smtps://user:password@host
  MAIL_FROM      sender of those mails (CONTACT_EMAIL)
  CONTACT_EMAIL  shown to users for help, corrections and takedowns
  AI_URL         Hakeem's model server, ending in /v1
  AI_MODEL       the model's name on that server
  BILLING        "local" grants Pro and Max without payment
  RATE_LIMITS    "off" lifts every abuse limit, for benchmarks`;
