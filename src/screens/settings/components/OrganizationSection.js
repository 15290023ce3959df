import { useNavigation } from '@react-navigation/native';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import Clock from 'lucide-react-native/icons/clock';
import Megaphone from 'lucide-react-native/icons/megaphone';
import Plug from 'lucide-react-native/icons/plug';
import SquareKanban from 'lucide-react-native/icons/square-kanban';
import Store from 'lucide-react-native/icons/store';
import UsersRound from 'lucide-react-native/icons/users-round';
import { useTranslation } from 'react-i18next';

import { Badge, ListCard, ListRow, SectionTitle } from '../../../components';
import { useHasRole } from '../../../hooks/useCurrentUser';
import { useFormat } from '../../../hooks/useFormat';
import { useChannels, useStages, useUsers } from '../../../hooks/useSharedData';

/** The ListRow props of each link that only an admin sees, with its route's name. */
function useAdminLinks() {
  const { t } = useTranslation('settings');
  const { formatNumber } = useFormat();
  const channels = useChannels();
  const errorCount = channels.filter(({ status }) => status === 'error').length;
  const userCount = useUsers().filter(({ active }) => active).length;
  const stageCount = useStages().length;
  const channelSummary =
    errorCount > 0
      ? { trailing: <Badge tone="danger" label={t('channelErrors', { count: errorCount })} /> }
      : { value: formatNumber(channels.length) };

  return [
    { routeName: 'Channels', icon: Plug, title: t('channels:title'), ...channelSummary },
    {
      routeName: 'Users',
      icon: UsersRound,
      title: t('users.title'),
      value: formatNumber(userCount),
    },
    {
      routeName: 'Stages',
      icon: SquareKanban,
      title: t('stages'),
      value: formatNumber(stageCount),
    },
    { routeName: 'WorkingHours', icon: Clock, title: t('hours.title') },
    { routeName: 'FollowUps', icon: AlarmClock, title: t('followUps.title') },
    { routeName: 'Organization', icon: Store, title: t('organization.details') },
  ];
}

export function OrganizationSection() {
  const { t } = useTranslation('settings');
  const navigation = useNavigation();
  const isAdmin = useHasRole('admin');
  const adminLinks = useAdminLinks();
  const campaignsLink = { routeName: 'Campaigns', icon: Megaphone, title: t('campaigns') };
  const links = isAdmin ? [...adminLinks, campaignsLink] : [campaignsLink];

  return (
    <>
      <SectionTitle title={t('organization.title')} />
      <ListCard>
        {links.map(({ routeName, ...rowProps }) => (
          <ListRow key={routeName} {...rowProps} onPress={() => navigation.navigate(routeName)} />
        ))}
      </ListCard>
    </>
  );
}
