import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { useConversationCounts } from '../hooks/useConversationCounts';
import { useIsOnline } from '../hooks/useIsOnline';
import { usePushPermission } from '../hooks/usePushPermission';
import { useGetCurrentUserQuery, useUpdateCurrentUserMutation } from '../redux/endpoints/me';
import {
  useGetOrganizationQuery,
  useListChannelsQuery,
  useListCurrenciesQuery,
  useListStagesQuery,
  useListUsersQuery,
} from '../redux/endpoints/shared';
import { renewPushRegistration } from '../redux/notifications';
import { connectRealtime } from '../redux/realtime';
import { useServices } from '../services/ServicesContext';

function useSharedQueries() {
  useGetOrganizationQuery();
  useListUsersQuery();
  useListChannelsQuery();
  useListStagesQuery();
  useListCurrenciesQuery(undefined, { refetchOnReconnect: false });
}

/** Refreshes the account and gives it the app's language, in which the server then writes. */
function useAccountLocale(user, isOnline) {
  const locale = useTranslation().i18n.language;
  const { fulfilledTimeStamp } = useGetCurrentUserQuery();
  const [updateCurrentUser] = useUpdateCurrentUserMutation();
  // `user.locale` is no dependency: two phones with different languages would take turns forever.
  const saveLocale = useEffectEvent((appLocale) => {
    if (appLocale !== user.locale) {
      updateCurrentUser({ locale: appLocale });
    }
  });
  useEffect(() => {
    if (isOnline && fulfilledTimeStamp) {
      saveLocale(locale);
    }
  }, [fulfilledTimeStamp, isOnline, locale]);
}

function usePushRegistration(user, isOnline) {
  const dispatch = useDispatch();
  const { permission } = usePushPermission();
  const shouldRegister = user.pushEnabled && isOnline && permission !== null;
  useEffect(() => {
    if (shouldRegister) {
      dispatch(renewPushRegistration());
    }
  }, [dispatch, permission, shouldRegister]);
}

function useAppIconBadge() {
  const { push } = useServices();
  const unreadCount = useConversationCounts().unread;
  useEffect(() => {
    if (unreadCount !== undefined) {
      push.setBadgeCount(unreadCount);
    }
  }, [push, unreadCount]);
}

/**
 * Runs for as long as `user` is signed in.
 *
 * @param {{user: import('../api/schema').components['schemas']['User']}} props
 */
export function SessionEffects({ user }) {
  const dispatch = useDispatch();
  const isOnline = useIsOnline();
  useEffect(() => dispatch(connectRealtime()), [dispatch]);
  useSharedQueries();
  useAccountLocale(user, isOnline);
  usePushRegistration(user, isOnline);
  useAppIconBadge();
  return null;
}
