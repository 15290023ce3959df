import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ChannelIcon, OptionSheet, SelectField } from '../../../components';
import { useChannels } from '../../../hooks/useSharedData';

const REACH_RULES = {
  whatsapp_cloud: 'template',
  instagram: 'window',
  messenger: 'window',
  telegram: 'chat',
  email: 'address',
};

/**
 * The form field `channelId`. It also lists the channels that cannot be chosen, each with the reason.
 *
 * @param {{channel: import('../../../api/schema').components['schemas']['Channel']}} props
 */
export function ChannelField({ control, channel }) {
  const { t } = useTranslation('campaigns');
  const channels = useChannels();
  const [isOpen, setIsOpen] = useState(false);
  const {
    field: { onChange },
    fieldState: { error },
  } = useController({ control, name: 'channelId' });

  function getRestriction({ capabilities, status }) {
    if (!capabilities.canRunCampaigns) {
      return t('channel.unsupported');
    }
    return status === 'connected' ? null : t('channel.disconnected');
  }

  const buildOption = (option) => ({
    value: option.id,
    label: option.label,
    subtitle: getRestriction(option) ?? t(`common:channelTypes.${option.type}`),
    leading: <ChannelIcon type={option.type} />,
    disabled: getRestriction(option) !== null,
  });

  return (
    <>
      <SelectField
        label={t('channel.title')}
        hint={t(`channel.hints.${REACH_RULES[channel.type]}`)}
        error={error?.message}
        value={channel.label}
        leading={<ChannelIcon type={channel.type} size={24} />}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        visible={isOpen}
        title={t('channel.title')}
        options={channels.map(buildOption)}
        value={channel.id}
        onSelect={onChange}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
