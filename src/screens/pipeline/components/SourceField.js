import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ChannelIcon, OptionSheet, SelectField } from '../../../components';
import { useChannels } from '../../../hooks/useSharedData';

const NO_SOURCE = '';

/** The form field `sourceChannelType`, for a deal that has no conversation to take it from. */
export function SourceField({ control }) {
  const { t } = useTranslation('pipeline');
  const [isOpen, setIsOpen] = useState(false);
  const { value = NO_SOURCE, onChange } = useController({
    control,
    name: 'sourceChannelType',
  }).field;
  const channelTypes = new Set(useChannels().map(({ type }) => type));
  const buildOption = (type) =>
    type === NO_SOURCE
      ? { value: type, label: t('form.noSource') }
      : {
          value: type,
          label: t(`common:channelTypes.${type}`),
          leading: <ChannelIcon type={type} size={24} />,
        };
  const { label, leading } = buildOption(value);
  return (
    <>
      <SelectField
        label={t('fields.source')}
        hint={t('form.sourceHint')}
        value={label}
        leading={leading}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        visible={isOpen}
        title={t('fields.source')}
        options={[...channelTypes, NO_SOURCE].map(buildOption)}
        value={value}
        onSelect={onChange}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
