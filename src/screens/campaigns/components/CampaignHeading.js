import Ban from 'lucide-react-native/icons/ban';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import Radio from 'lucide-react-native/icons/radio';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge, ChannelIcon, Text } from '../../../components';
import { useFormat } from '../../../hooks/useFormat';
import { spacing } from '../../../theme';
import { useCampaignState } from '../hooks/useCampaignState';

const STATE_BADGES = {
  scheduled: { tone: 'accent', icon: CalendarClock },
  sending: { tone: 'accent', icon: Radio },
  paused: { tone: 'warning', icon: CirclePause },
  completed: { tone: 'success', icon: CircleCheck },
  cancelled: { tone: 'neutral', icon: Ban },
};

/** @param {{campaign: import('../../../api/schema').components['schemas']['Campaign']}} props */
export function CampaignHeading({ campaign, nameLineCount }) {
  const { t } = useTranslation('campaigns');
  const { formatDateTime } = useFormat();
  const state = useCampaignState(campaign);
  return (
    <View style={styles.heading}>
      <ChannelIcon type={campaign.channelType} size={42} />
      <View style={styles.texts}>
        <Text variant="heading" weight="semibold" numberOfLines={nameLineCount}>
          {campaign.name}
        </Text>
        <View style={styles.status}>
          <Badge label={t(`states.${state}`)} {...STATE_BADGES[state]} />
          <Text variant="label" color="textMuted">
            {formatDateTime(campaign.scheduledAt)}
          </Text>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1, gap: 2 },
  status: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
});
