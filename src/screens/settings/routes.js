import { ChannelFormScreen } from './ChannelFormScreen';
import { ChannelPairingScreen } from './ChannelPairingScreen';
import { ChannelRenameScreen } from './ChannelRenameScreen';
import { ChannelsScreen } from './ChannelsScreen';
import { ChannelWebhookScreen } from './ChannelWebhookScreen';
import { FollowUpsScreen } from './FollowUpsScreen';
import { InviteUserScreen } from './InviteUserScreen';
import { OrganizationScreen } from './OrganizationScreen';
import { ProfileScreen } from './ProfileScreen';
import { SavedRepliesScreen } from './SavedRepliesScreen';
import { SavedReplyFormScreen } from './SavedReplyFormScreen';
import { SettingsScreen } from './SettingsScreen';
import { UsersScreen } from './UsersScreen';
import { WorkingHoursScreen } from './WorkingHoursScreen';

/** @type {import('../../navigation/routes').Route[]} */
export const routes = [
  { name: 'Settings', component: SettingsScreen },
  { name: 'Profile', component: ProfileScreen },
  { name: 'SavedReplies', component: SavedRepliesScreen },
  { name: 'SavedReplyForm', component: SavedReplyFormScreen },
  { name: 'Channels', component: ChannelsScreen, minimumRole: 'admin' },
  { name: 'ChannelForm', component: ChannelFormScreen, minimumRole: 'admin' },
  { name: 'ChannelRename', component: ChannelRenameScreen, minimumRole: 'admin' },
  { name: 'ChannelWebhook', component: ChannelWebhookScreen, minimumRole: 'admin' },
  { name: 'ChannelPairing', component: ChannelPairingScreen, minimumRole: 'admin' },
  { name: 'Users', component: UsersScreen, minimumRole: 'admin' },
  { name: 'InviteUser', component: InviteUserScreen, minimumRole: 'admin' },
  { name: 'Organization', component: OrganizationScreen, minimumRole: 'admin' },
  { name: 'WorkingHours', component: WorkingHoursScreen, minimumRole: 'admin' },
  { name: 'FollowUps', component: FollowUpsScreen, minimumRole: 'admin' },
];
