/** The contact's fields that a message can hold, each as a placeholder in braces. */
export const CONTACT_FIELDS = ['name', 'company', 'title'];

/**
 * The values of an empty form. `scheduledAt` is a Date, or null to send now.
 *
 * @param {import('../../api/schema').components['schemas']['Channel'][]} channels
 */
export function createDefaultValues(channels) {
  return {
    name: '',
    channelId: (channels.find(({ status }) => status === 'connected') ?? channels[0]).id,
    audience: {},
    prefersTemplate: true,
    filledTemplate: null,
    subject: '',
    text: '',
    scheduledAt: null,
  };
}

/** @param {import('../../api/schema').components['schemas']['Channel']} channel */
export function isTemplateMode({ prefersTemplate }, channel) {
  return prefersTemplate && channel.capabilities.hasTemplates;
}

/**
 * Leaves out what was typed for another kind of channel, which the form keeps in case the user returns to it.
 *
 * @returns {import('../../api/schema').components['schemas']['CampaignPreviewInput']}
 */
export function buildPreviewInput(values, channel) {
  const content = isTemplateMode(values, channel)
    ? { template: values.filledTemplate?.template }
    : { text: values.text, ...(channel.type === 'email' && { subject: values.subject }) };
  return {
    channelId: channel.id,
    audience: values.audience,
    scheduledAt: values.scheduledAt?.toISOString(),
    ...content,
  };
}
