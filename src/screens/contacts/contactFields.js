/** The values of ContactField, in the order that screens show them. */
export const CONTACT_FIELDS = ['name', 'company', 'title', 'phone', 'email'];

/** Every contact field of `source`, with an empty string for each one that it lacks. */
export function pickContactFields(source) {
  return Object.fromEntries(CONTACT_FIELDS.map((field) => [field, source?.[field] ?? '']));
}

/** A title alone identifies nobody. */
export function hasIdentifyingField({ name, company, phone, email }) {
  return [name, company, phone, email].some((value) => value.trim() !== '');
}

/**
 * The phone number or e-mail address that `channel` would write to.
 *
 * @param {import('../../api/schema').components['schemas']['Contact']} contact
 * @param {import('../../api/schema').components['schemas']['Channel']} channel
 */
export function getContactAddress(contact, channel) {
  return channel.type === 'email' ? contact.email : contact.phone;
}

/**
 * The channels on which the business can write to `contact` first.
 *
 * @param {import('../../api/schema').components['schemas']['Contact']} contact
 * @param {import('../../api/schema').components['schemas']['Channel'][]} channels
 */
export function listReachableChannels(contact, channels) {
  return channels.filter(
    (channel) =>
      channel.status === 'connected' &&
      channel.capabilities.canStartConversation &&
      getContactAddress(contact, channel),
  );
}
