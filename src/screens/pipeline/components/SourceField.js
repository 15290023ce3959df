import { useTranslation } from 'react-i18next';

import { ChannelIcon, FormSelectField } from '../../../components';
import { useChannels } from '../../../hooks/useSharedData';

export const NO_SOURCE = '';

/** The form field `sourceChannelType`, for a deal that has no conversation to take it from. */
export function SourceField({ control }) {
  const { t } = useTranslation('pipeline');
  const channelTypes = new Set(useChannels().map(({ type }) => type));
  const buildOption = (type) =>
    type === NO_SOURCE
      ? { value: type, label: t('form.noSource') }
      : {
          value: type,
          label: t(`common:channelTypes.${type}`),
          leading: <ChannelIcon type={type} size={24} />,
        };

  return (
    <FormSelectField
      control={control}
      name="sourceChannelType"
      label={t('fields.source')}
      hint={t('form.sourceHint')}
      options={[...channelTypes, NO_SOURCE].map(buildOption)}
    />
  );
}
