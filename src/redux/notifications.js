import { fetchPages } from '../api/fetchPages';
import { joinParts } from '../format';
import { i18n } from '../i18n';
import { selectIsForeground } from './connectionSlice';
import { notificationsApi } from './endpoints/notifications';
import { onRealtimeEvent, onReconnect, registerListener } from './listeners';
import {
  notificationsPresented,
  openConversationChanged,
  selectOpenConversationId,
  selectPresentedIds,
} from './notificationsSlice';
import { pushPrompted, selectWasPushPrompted } from './preferencesSlice';
import { selectCurrentUser } from './sessionSlice';
import { showToast } from './toastSlice';

/** @typedef {import('../api/schema').components['schemas']['Notification']} Notification */

const SUMMARY_ID = 'summary';
const MAX_SUMMARY_TITLES = 4;

const { registerDevice, acknowledgeNotifications } = notificationsApi.endpoints;
const UNTRACKED = { track: false };

/** Asks for permission and binds this installation to the session. */
export function registerForPush() {
  return async (dispatch, _getState, { services }) => {
    const token = await services.push.register({
      channelName: i18n.t('notifications.channelName'),
    });
    if (token) {
      await dispatch(registerDevice.initiate(token, UNTRACKED));
    }
  };
}

/** Registers without the user asking. Only the first such call on a phone may show a prompt. */
export function renewPushRegistration() {
  return async (dispatch, getState, { services }) => {
    const isPermitted = (await services.push.getPermission()) === 'granted';
    if (isPermitted || !selectWasPushPrompted(getState())) {
      dispatch(pushPrompted());
      await dispatch(registerForPush());
    }
  };
}

/** @param {Notification[]} notifications */
function summarizeNotifications(notifications) {
  if (notifications.length === 1) {
    return notifications[0];
  }
  const conversationIds = new Set(notifications.map(({ conversationId }) => conversationId));
  const titles = new Set(notifications.map(({ title }) => title));
  return {
    id: SUMMARY_ID,
    kind: 'message',
    title: i18n.t('notifications.summary', { count: notifications.length }),
    body: joinParts([...titles].slice(0, MAX_SUMMARY_TITLES), i18n.language),
    conversationId: conversationIds.size === 1 ? notifications[0].conversationId : null,
  };
}

/** Shows `notifications`, several as one summary, and acknowledges them. */
function presentNotifications(notifications) {
  return async (dispatch, getState, { services: { push } }) => {
    const isPermitted = (await push.getPermission()) === 'granted';
    const state = getState();
    const user = selectCurrentUser(state);
    const isForeground = selectIsForeground(state);
    // What nobody can see stays unacknowledged, so that the server's e-mail digest covers it.
    if (!user || (!isPermitted && !isForeground)) {
      return;
    }

    const ids = notifications.map(({ id }) => id);
    // The server lists a notification again when its acknowledgement was lost.
    const unseen = notifications.filter(({ id }) => !selectPresentedIds(state).includes(id));
    dispatch(notificationsPresented(ids));

    const isToast = ({ kind }) => isForeground && kind === 'assignment';
    const isOnScreen = ({ conversationId }) =>
      isForeground && conversationId !== null && conversationId === selectOpenConversationId(state);
    const banners = unseen.filter((item) => !isToast(item) && !isOnScreen(item));
    if (unseen.some(isToast)) {
      dispatch(showToast(i18n.t('assignedToYou')));
    }
    if (banners.length > 0 && isPermitted && user.pushEnabled) {
      await push.display(summarizeNotifications(banners));
    }
    await dispatch(acknowledgeNotifications.initiate(ids, UNTRACKED));
  };
}

onRealtimeEvent('notification.new', ({ notification }, { dispatch }) =>
  dispatch(presentNotifications([notification])),
);

onReconnect(async (_payload, { dispatch, extra }) => {
  const { items } = await fetchPages(extra.apiClient, { url: '/notifications' });
  if (items.length > 0) {
    await dispatch(presentNotifications(items));
  }
});

registerListener({
  actionCreator: openConversationChanged,
  effect: ({ payload: conversationId }, { extra }) =>
    conversationId && extra.services.push.dismissConversation(conversationId),
});
