import { createOrganization, test } from '../support';
import { chooseChannel, openCampaigns } from '../support/campaigns';

const SAMPLES = {
  en: { name: 'Newroz sale', text: 'Hello {name}, every sofa is 20% off until Friday.' },
  ar: { name: 'تخفيضات نوروز', text: 'مرحبًا {name}، خصم ٢٠٪ على كل الكنبات حتى الجمعة.' },
  ckb: { name: 'داشکاندنی نەورۆز', text: 'سڵاو {name}، هەموو قەنەفەکان تا هەینی ٢٠٪ داشکاون.' },
  tr: {
    name: 'Nevruz indirimi',
    text: 'Merhaba {name}, tüm koltuklar cumaya kadar %20 indirimli.',
  },
  ka: {
    name: 'გაზაფხულის ფასდაკლება',
    text: 'გამარჯობა {name}, პარასკევამდე დივნებზე 20% ფასდაკლებაა.',
  },
};

test('the form and a scheduled campaign', async ({ openApp, saveScreenshot }) => {
  const app = await openApp({ role: 'manager' });
  const { t, locale } = app;
  await openCampaigns(app);
  await app.getButton(t('campaigns:form.title')).tap();
  await chooseChannel(app, 'whatsapp_cloud');
  await app.getButton(t('campaigns:form.review')).tap();
  await saveScreenshot(app, 'form-errors');

  await chooseChannel(app, 'telegram');
  await app.getField(t('campaigns:form.name')).fill(SAMPLES[locale].name);
  await app.getField(t('campaigns:message.title')).fill(SAMPLES[locale].text);
  await app.page.waitForResponse((response) => response.request().postData()?.includes('{name}'));
  await saveScreenshot(app, 'form-message');

  await app.tapRow(t('campaigns:audience.filters.activity'));
  await app.getButton(t('campaigns:audience.activeWithin', { count: 30 })).tap();
  await app.getButton(t('campaigns:schedule.later')).tap();
  await app.getText(t('campaigns:reach.missing.chat')).scrollIntoViewIfNeeded();
  await saveScreenshot(app, 'form-audience');

  await app.getButton(t('campaigns:form.review')).tap();
  await saveScreenshot(app, 'confirmation');
  await app.getButton(t('campaigns:confirm.schedule')).tap();
  await app.getButton(t('campaigns:cancel.action')).tap();
  await saveScreenshot(app, 'cancel');
});

test('the list and a running campaign', async ({ openApp, saveScreenshot }) => {
  const app = await openApp({ role: 'manager' });
  const { name, text } = SAMPLES[app.locale];
  const mailbox = (await app.api.get('/channels')).items.find(({ type }) => type === 'email');
  const { id } = await app.api.post('/campaigns', {
    name,
    subject: name,
    text,
    channelId: mailbox.id,
    audience: { activeWithinDays: 90 },
  });
  await openCampaigns(app);
  await app.getText(name).first().waitFor();
  await saveScreenshot(app, 'list');

  await app.tapRow(name);
  await app.getText(app.t('campaigns:results.hint')).waitFor();
  await saveScreenshot(app, 'detail');
  // A channel sends one campaign at a time, so this one must not hold back the next language's.
  if ((await app.api.get(`/campaigns/${id}`)).state === 'sending') {
    await app.api.post(`/campaigns/${id}/cancel`);
  }
});

test('an organization with no campaign or channel', async ({ openApp, saveScreenshot }) => {
  const app = await openApp({ email: await createOrganization() });
  await openCampaigns(app);
  await app.getText(app.t('campaigns:empty.title')).waitFor();
  await saveScreenshot(app, 'empty');

  await app.getButton(app.t('campaigns:empty.action')).tap();
  await saveScreenshot(app, 'no-channel');
});
