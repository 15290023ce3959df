import { useTranslation } from 'react-i18next';

import { Screen, ScrollContent, TabHeader } from '../../components';
import { hasRole, useCurrentUser } from '../../hooks/useCurrentUser';
import { useOrganization } from '../../hooks/useSharedData';
import { OrganizationSection } from './components/OrganizationSection';
import { PreferencesCard } from './components/PreferencesCard';
import { ProfileCard } from './components/ProfileCard';
import { RepliesSection } from './components/RepliesSection';
import { SignOutCard } from './components/SignOutCard';

export function SettingsScreen() {
  const { t } = useTranslation('settings');
  const user = useCurrentUser();
  const organization = useOrganization();

  return (
    <Screen header={<TabHeader title={t('title')} subtitle={organization?.name} />}>
      {user && (
        <ScrollContent>
          <ProfileCard user={user} />
          <PreferencesCard user={user} />
          <RepliesSection />
          {hasRole(user, 'manager') && <OrganizationSection />}
          <SignOutCard />
        </ScrollContent>
      )}
    </Screen>
  );
}
