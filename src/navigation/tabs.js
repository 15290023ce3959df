import ChartNoAxesColumn from 'lucide-react-native/icons/chart-no-axes-column';
import MessageSquareMore from 'lucide-react-native/icons/message-square-more';
import Settings from 'lucide-react-native/icons/settings';
import SquareKanban from 'lucide-react-native/icons/square-kanban';
import UsersRound from 'lucide-react-native/icons/users-round';

export const TABS = [
  { name: 'Inbox', labelKey: 'tabs.inbox', icon: MessageSquareMore },
  { name: 'Contacts', labelKey: 'tabs.contacts', icon: UsersRound },
  { name: 'Pipeline', labelKey: 'tabs.pipeline', icon: SquareKanban },
  { name: 'Reports', labelKey: 'tabs.reports', icon: ChartNoAxesColumn, minimumRole: 'manager' },
  { name: 'Settings', labelKey: 'tabs.settings', icon: Settings },
];

export function getTab(name) {
  return TABS.find((tab) => tab.name === name);
}

/** Closes the screens above the tabs and shows the tab called `name`. */
export function openTab(navigation, name) {
  navigation.navigate('Tabs', { screen: name }, { pop: true });
}
