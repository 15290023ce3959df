import Bell from 'lucide-react-native/icons/bell';
import BellRing from 'lucide-react-native/icons/bell-ring';
import Globe from 'lucide-react-native/icons/globe';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, LanguageSheet, ListCard, ListRow, SwitchRow } from '../../../components';
import { useMutationFeedback } from '../../../hooks/useMutationFeedback';
import { usePushPermission } from '../../../hooks/usePushPermission';
import { useChannels } from '../../../hooks/useSharedData';
import { getLanguage } from '../../../i18n/languages';
import { useUpdateCurrentUserMutation } from '../../../redux/endpoints/me';
import { useSendTestNotificationMutation } from '../../../redux/endpoints/notifications';
import { TelegramAlertsRow } from './TelegramAlertsRow';
import { WarningNotice } from './WarningNotice';

function PermissionHint({ permission, requestPermission, openSettings }) {
  const { t } = useTranslation('settings');
  const isDenied = permission === 'denied';

  return (
    <WarningNotice message={t('notifications.permissionHint')}>
      <Button
        compact
        variant="secondary"
        label={isDenied ? t('notifications.openSettings') : t('notifications.allow')}
        onPress={isDenied ? openSettings : requestPermission}
      />
    </WarningNotice>
  );
}

/**
 * The language and the notification settings.
 *
 * @param {{user: import('../../../api/schema').components['schemas']['User']}} props
 */
export function PreferencesCard({ user }) {
  const { t, i18n } = useTranslation('settings');
  const [isChoosingLanguage, setIsChoosingLanguage] = useState(false);
  const [updateCurrentUser] = useUpdateCurrentUserMutation();
  const [sendTestNotification] = useSendTestNotificationMutation();
  const reportResult = useMutationFeedback();
  const push = usePushPermission();
  const hasTelegramBot = useChannels().some(
    ({ type, status }) => type === 'telegram' && status === 'connected',
  );
  const isPermissionMissing = push.permission !== null && push.permission !== 'granted';

  return (
    <>
      <ListCard>
        <ListRow
          icon={Globe}
          title={t('common:language')}
          value={getLanguage(i18n.language).name}
          onPress={() => setIsChoosingLanguage(true)}
        />
        <SwitchRow
          icon={Bell}
          title={t('notifications.title')}
          value={user.pushEnabled}
          onValueChange={(pushEnabled) => reportResult(updateCurrentUser({ pushEnabled }))}
        />
        {user.pushEnabled && (hasTelegramBot || user.telegramLinked) && (
          // The key closes the row's sheet when the link is made or removed.
          <TelegramAlertsRow key={String(user.telegramLinked)} isLinked={user.telegramLinked} />
        )}
        {user.pushEnabled && !isPermissionMissing && (
          <ListRow
            icon={BellRing}
            title={t('notifications.test')}
            chevron={false}
            onPress={() => reportResult(sendTestNotification(), t('notifications.testSent'))}
          />
        )}
      </ListCard>
      {user.pushEnabled && isPermissionMissing && <PermissionHint {...push} />}
      <LanguageSheet visible={isChoosingLanguage} onClose={() => setIsChoosingLanguage(false)} />
    </>
  );
}
