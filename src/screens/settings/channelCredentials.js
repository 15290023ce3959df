import { toLatinDigits } from '../../format';

const MAIL_PORTS = { imap: { tls: '993', starttls: '143' }, smtp: { tls: '465', starttls: '587' } };

/** The initial form values of each channel type's credentials, in the order of their fields. */
export const INITIAL_CREDENTIALS = {
  whatsapp_qr: {},
  whatsapp_cloud: { businessAccountId: '', phoneNumberId: '', accessToken: '', appSecret: '' },
  instagram: { accessToken: '', appSecret: '' },
  messenger: { pageId: '', accessToken: '', appSecret: '' },
  telegram: { botToken: '' },
  email: {
    address: '',
    password: '',
    imapHost: '',
    imapPort: MAIL_PORTS.imap.tls,
    imapSecurity: 'tls',
    smtpHost: '',
    smtpPort: MAIL_PORTS.smtp.starttls,
    smtpSecurity: 'starttls',
    username: '',
  },
};

export const CHANNEL_TYPES = Object.keys(INITIAL_CREDENTIALS);

/** The webhook fields to subscribe to in a Meta app. */
export const WEBHOOK_FIELDS = {
  whatsapp_cloud: ['messages', 'smb_message_echoes'],
  instagram: [
    'messages',
    'message_reactions',
    'messaging_seen',
    'messaging_postbacks',
    'messaging_referral',
  ],
  messenger: [
    'messages',
    'message_echoes',
    'message_deliveries',
    'message_reads',
    'message_reactions',
    'message_edits',
    'messaging_postbacks',
    'messaging_referrals',
  ],
};

// Each of these providers serves mail at `imap.` and `smtp.` under the mapped domain.
const SERVER_DOMAINS = new Map([
  ['gmail.com', 'gmail.com'],
  ['icloud.com', 'mail.me.com'],
  ['yahoo.com', 'mail.yahoo.com'],
  ['yandex.com', 'yandex.com'],
]);

/** The `imap` or `smtp` host of a well-known provider's `address`, or else an empty string. */
export function suggestMailHost(protocol, address) {
  const serverDomain = SERVER_DOMAINS.get(address.trim().toLowerCase().split('@')[1]);
  return serverDomain ? `${protocol}.${serverDomain}` : '';
}

export function getStandardPort(protocol, security) {
  return MAIL_PORTS[protocol][security];
}

/** The port that `text` holds in any language's digits, or null. */
export function parsePort(text) {
  const digits = toLatinDigits(text).trim();
  return /^[1-9]\d*$/.test(digits) && Number(digits) <= 65535 ? Number(digits) : null;
}

/** @returns {import('../../api/schema').components['schemas']['ChannelCredentials']} */
export function buildCredentials(type, values) {
  return type === 'email'
    ? { ...values, imapPort: parsePort(values.imapPort), smtpPort: parsePort(values.smtpPort) }
    : values;
}
