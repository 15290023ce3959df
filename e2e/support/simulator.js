import { randomInt } from 'node:crypto';
import { expect } from '@playwright/test';

import { getUrls } from './environment';
import { createHttpClient } from './httpClient';

const SEEDED_EMAILS = {
  admin: 'sara@zagros.example',
  manager: 'aram@zagros.example',
  agent: 'lana@zagros.example',
};

const getSimulator = () => createHttpClient(`${getUrls().simulator}/api`);

/** Signs in without the app. Resolves with the Session and `api`, an HTTP client for that user. */
export async function createSession({ role = 'admin', email = SEEDED_EMAILS[role] } = {}) {
  const session = await getSimulator().post('/sessions', { email });
  const api = createHttpClient(getUrls().api, { Authorization: `Bearer ${session.accessToken}` });
  return { ...session, api };
}

/** Creates an empty organization and resolves with its admin's e-mail address. */
export async function createOrganization() {
  return (await getSimulator().post('/organizations', {})).adminEmail;
}

/** Resolves with the credentials of a new business account on a stand-in platform. */
export function createPlatformAccount(channelType, name) {
  return getSimulator().post(`/accounts/${channelType}`, { name });
}

/** Resolves with Karwan's own mail to `email`, newest first. */
export function listMail(email) {
  return getSimulator().get(`/mail?to=${encodeURIComponent(email)}`);
}

/** Polls `getValue` until it resolves with a truthy value, and resolves with that. */
export async function waitForValue(getValue) {
  let value;
  await expect.poll(async () => (value = await getValue())).toBeTruthy();
  return value;
}

/** A new customer of the seeded organization. Give each one a `name` of its own. */
export function createCustomer({ name, channelType = 'telegram' }) {
  const number = `964750${randomInt(1_000_000, 10_000_000)}`;
  const path = `/chats/${channelType}/${number}/messages`;
  return {
    name,
    number,
    /** `options` holds the simulator's other fields, such as `files`, `subject` and `replyToId`. */
    sendMessage: (text, options) => getSimulator().post(path, { name, text, ...options }),
    /** The chat as the customer's own app shows it. */
    listMessages: () => getSimulator().get(path),
    /** Resolves with the Conversation that a search for `searchText` finds. */
    async waitForConversation(searchText = name) {
      const { api } = await createSession();
      const query = new URLSearchParams({ q: searchText });
      return waitForValue(async () => (await api.get(`/conversations?${query}`)).items[0]);
    },
  };
}
