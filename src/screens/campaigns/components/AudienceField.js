import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  ChannelIcon,
  Chip,
  ChipGroup,
  Field,
  ListCard,
  ListRow,
  OptionSheet,
  Text,
} from '../../../components';
import { useStages } from '../../../hooks/useSharedData';
import { useStageName } from '../../../hooks/useStageName';
import { spacing } from '../../../theme';
import { useAudienceLabels } from '../hooks/useAudienceLabels';

/** The choices of each filter, as parts of an Audience. Either WhatsApp type matches both. */
const FILTER_CHOICES = {
  outcome: ['open', 'won', 'lost'].map((outcome) => ({ outcome })),
  source: ['whatsapp_qr', 'instagram', 'messenger', 'telegram', 'email'].map(
    (sourceChannelType) => ({ sourceChannelType }),
  ),
  activity: [
    ...[7, 30, 90].map((activeWithinDays) => ({ activeWithinDays })),
    ...[30, 90, 180].map((inactiveForDays) => ({ inactiveForDays })),
  ],
};
const NO_CHOICE_INDEX = -1;

function FilterRow({ filter, audience, onChange }) {
  const { t } = useTranslation('campaigns');
  const getLabels = useAudienceLabels();
  const [isOpen, setIsOpen] = useState(false);
  const choices = FILTER_CHOICES[filter];
  const title = t(`audience.filters.${filter}`);
  const selectedLabel = getLabels(audience)[filter];
  const options = choices.map((choice, index) => ({
    value: index,
    label: getLabels(choice)[filter],
    leading: choice.sourceChannelType && <ChannelIcon type={choice.sourceChannelType} size={24} />,
  }));

  function selectChoice(index) {
    const filterKeys = choices.flatMap(Object.keys);
    const otherFilters = Object.entries(audience).filter(([key]) => !filterKeys.includes(key));
    onChange({ ...Object.fromEntries(otherFilters), ...choices[index] });
  }

  return (
    <>
      <ListRow
        title={title}
        trailing={
          <Text
            variant="label"
            color={selectedLabel ? 'accent' : 'textMuted'}
            align="end"
            style={styles.selection}
          >
            {selectedLabel || t('audience.any')}
          </Text>
        }
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        visible={isOpen}
        title={title}
        options={[{ value: NO_CHOICE_INDEX, label: t('audience.any') }, ...options]}
        value={options.findIndex(({ label }) => label === selectedLabel)}
        onSelect={selectChoice}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}

function StageFilter({ audience, onChange }) {
  const { t } = useTranslation('campaigns');
  const stages = useStages();
  const getStageName = useStageName();
  const isSelected = (stageId) => Boolean(audience.stageIds?.includes(stageId));

  function toggleStage(toggledId) {
    const stageIds = stages
      .map(({ id }) => id)
      .filter((id) => (id === toggledId ? !isSelected(id) : isSelected(id)));
    onChange({ ...audience, stageIds });
  }

  return (
    <View style={styles.stages}>
      <Text>{t('audience.filters.stage')}</Text>
      <ChipGroup>
        {stages.map((stage) => (
          <Chip
            key={stage.id}
            label={getStageName(stage)}
            selected={isSelected(stage.id)}
            style={styles.stage}
            onPress={() => toggleStage(stage.id)}
          />
        ))}
      </ChipGroup>
    </View>
  );
}

/** The form field `audience`. */
export function AudienceField({ control }) {
  const { t } = useTranslation('campaigns');
  const { value, onChange } = useController({ control, name: 'audience' }).field;
  return (
    <Field label={t('audience.title')} hint={t('audience.hint')}>
      <ListCard>
        <StageFilter audience={value} onChange={onChange} />
        {Object.keys(FILTER_CHOICES).map((filter) => (
          <FilterRow key={filter} filter={filter} audience={value} onChange={onChange} />
        ))}
      </ListCard>
    </Field>
  );
}

const styles = StyleSheet.create({
  stages: { gap: spacing.xs, paddingTop: spacing.md, paddingBottom: spacing.sm },
  stage: { maxWidth: '100%' },
  selection: { maxWidth: '50%' },
});
