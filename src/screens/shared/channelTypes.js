/**
 * Both WhatsApp types become `whatsapp_qr`, whose name is plain "WhatsApp".
 *
 * @param {import('../../api/schema').components['schemas']['ChannelType']} channelType
 */
export function getPlatformType(channelType) {
  return channelType === 'whatsapp_cloud' ? 'whatsapp_qr' : channelType;
}
