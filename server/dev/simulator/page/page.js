import { createElement, createMessageBubble, readFile } from './elements.js';

const REFRESH_INTERVAL_MS = 1000;
const CHANNEL_NAMES = {
  telegram: 'Telegram',
  whatsapp_cloud: 'WhatsApp Business',
  whatsapp_qr: 'WhatsApp (QR)',
  instagram: 'Instagram',
  messenger: 'Messenger',
  email: 'E-mail',
};
const AD = { id: '120210001', headline: 'Oslo sofa: winter sale', url: 'https://zagros.example/oslo' };

const renderedJsonById = new Map();
let selectedCustomer = null;

async function callApi(method, path, body) {
  const response = await fetch(`/api${path}`, { method, body: JSON.stringify(body) });
  const result = await response.json();
  if (!response.ok) throw new Error(result.message);
  return result;
}

function callChatApi(method, path, body) {
  if (!selectedCustomer) throw new Error('Choose or add a customer first.');
  return callApi(method, `/chats/${selectedCustomer.channelType}/${selectedCustomer.number}${path}`, body);
}

/** Leaves an unchanged list alone, so that a playing voice note or a selection survives the refresh. */
function renderList(id, items, createItem) {
  const json = JSON.stringify(items);
  if (renderedJsonById.get(id) === json) return;
  renderedJsonById.set(id, json);
  document.getElementById(id).replaceChildren(...items.map(createItem));
}

async function runAction(action) {
  const errorElement = document.getElementById('error');
  try {
    errorElement.textContent = '';
    await action();
    await refreshPage();
  } catch (error) {
    errorElement.textContent = error.message;
  }
}

function selectCustomer(customer) {
  selectedCustomer = customer;
  document.getElementById('chat-title').textContent = `${customer.name}, ${CHANNEL_NAMES[customer.channelType]}`;
}

function createCustomerButton(customer) {
  return createElement(
    'button',
    { type: 'button', className: customer.isSelected ? 'customer selected' : 'customer', onclick: () => runAction(() => selectCustomer(customer)) },
    customer.name,
    createElement('small', {}, CHANNEL_NAMES[customer.channelType]),
  );
}

function createMailCard({ to, subject, text }) {
  return createElement('div', { className: 'card' }, createElement('small', {}, `${to}: ${subject}`), createElement('p', { dir: 'auto' }, text));
}

async function refreshPage() {
  const [{ users, customers }, mail, messages] = await Promise.all([
    callApi('GET', '/state'),
    callApi('GET', '/mail'),
    selectedCustomer ? callChatApi('GET', '/messages') : [],
  ]);
  renderList('users', users, ({ email, role }) => createElement('p', {}, `${email} (${role})`));
  renderList('mail', mail, createMailCard);
  renderList('customers', customers.map((customer) => ({ ...customer, isSelected: customer.number === selectedCustomer?.number })), createCustomerButton);
  renderList('messages', messages.toReversed(), (message) =>
    createMessageBubble(message, (method, suffix, body) =>
      runAction(() => callChatApi(method, `/messages/${encodeURIComponent(message.id)}${suffix}`, body)),
    ),
  );
}

function handleSubmit(id, submit) {
  const form = document.getElementById(id);
  form.onsubmit = (event) => {
    event.preventDefault();
    runAction(async () => {
      await submit(Object.fromEntries(new FormData(form)));
      form.reset();
    });
  };
}

for (const select of document.querySelectorAll('select')) {
  select.append(...Object.entries(CHANNEL_NAMES).map(([type, name]) => new Option(name, type)));
}
handleSubmit('new-customer', ({ channelType, name }) => selectCustomer({ channelType, name, number: `964750${String(Date.now()).slice(-7)}` }));
handleSubmit('composer', async ({ text, file, isFromAd, isFromBusiness }) =>
  callChatApi('POST', '/messages', {
    name: selectedCustomer.name,
    text,
    files: file.size > 0 ? [await readFile(file)] : [],
    ad: isFromAd ? AD : undefined,
    isFromBusiness: Boolean(isFromBusiness),
  }),
);
handleSubmit('new-account', async ({ channelType }) => {
  const credentials = await callApi('POST', `/accounts/${channelType}`, { name: `shop${Date.now()}` });
  document.getElementById('credentials').textContent = JSON.stringify(credentials, null, 2);
});
document.getElementById('mark-read').onclick = () => runAction(() => callChatApi('POST', '/read'));
document.getElementById('scan').onclick = () => runAction(() => callApi('POST', '/scan'));
setInterval(refreshPage, REFRESH_INTERVAL_MS);
refreshPage();
