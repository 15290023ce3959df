import {
  createActions,
  createAttachment,
  createMessage,
  createReply,
} from '../../test/conversationFactories';
import { createId } from '../../test/factories';

const TEXTS = {
  en: [
    'Hi, do you deliver to Erbil?',
    'Yes. Delivery in Erbil is free and takes 2 to 3 working days.',
    'Repeat buyer. 10% is fine with me.',
    'Could you do 15% off if we take 40?',
    'Orders of 20 chairs or more get 10% off. Shall I prepare a quote?',
    'Bulk discounts',
  ],
  ar: [
    'مرحبا، هل يوجد توصيل إلى أربيل؟',
    'نعم. التوصيل داخل أربيل مجاني ويستغرق يومين إلى ثلاثة.',
    'زبون دائم. خصم ١٠٪ مناسب.',
    'ممكن خصم ١٥٪ إذا أخذنا ٤٠؟',
    'على طلبات ٢٠ كرسيًا أو أكثر خصم ١٠٪. هل أجهّز عرض سعر؟',
    'خصم الجملة',
  ],
};

function createPhoto(color) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 120 90"><rect width="120" height="90" fill="linen"/><rect y="66" width="120" height="24" fill="tan"/><g fill="${color}" stroke="linen"><rect x="28" y="30" width="64" height="26" rx="6"/><rect x="20" y="48" width="80" height="20" rx="6"/></g></svg>`;
  return createAttachment({ url: `data:image/svg+xml,${encodeURIComponent(svg)}` });
}

/** Timelines, oldest first, that between them hold every kind of bubble, and the text of a draft. */
export function createSamples(locale, { ownId, teammateId }) {
  const [question, answer, note, followUp, draftText, entryTitle] = TEXTS[locale] ?? TEXTS.en;
  const now = new Date().toISOString();
  const createOwnReply = (fields) => createReply({ userId: ownId, text: answer, ...fields });
  const createMedia = (...attachments) =>
    createMessage({ text: '', contentType: attachments[0].kind, attachments });
  const createEvent = (change) =>
    createMessage({ kind: 'event', crmChange: { id: createId(), ...change } });
  const quote = { author: 'customer', userId: null, text: question, contentType: 'text' };

  const timelines = {
    draft: [
      createMessage({ text: question }),
      createReply({
        author: 'ai',
        status: 'delivered',
        text: answer,
        actions: createActions('reply', 'react', 'edit', 'correct', 'delete', 'mark_wrong'),
      }),
      createReply({ kind: 'note', direction: undefined, userId: teammateId, text: note }),
      createMessage({ text: followUp }),
    ],
    replies: [
      createMessage({
        text: 'نرخی iPhone 15 چەندە؟ +964 750 123 4567',
        reactions: { '👍': [ownId] },
      }),
      createOwnReply({ replyTo: quote, status: 'read', editedAt: now }),
      createMessage({ text: 'Call +964 750 123 4567 or see zagros.com/oslo' }),
      createOwnReply({ text: '', deletedAt: now }),
      createOwnReply({ userId: teammateId, isCorrection: true, text: '750,000 IQD' }),
      createOwnReply({
        text: entryTitle,
        status: 'failed',
        failureCode: 'window_closed',
        actions: createActions('retry', 'remove'),
      }),
    ],
    media: [
      createOwnReply({
        text: entryTitle,
        attachments: ['teal', 'sienna', 'slategray']
          .map(createPhoto)
          .concat(createAttachment({ kind: 'video' })),
      }),
      createMedia(createAttachment({ kind: 'voice', durationMs: 18_000 })),
      createMedia(
        createAttachment({ kind: 'document', name: 'Floor plan.pdf', sizeBytes: 1_400_000 }),
      ),
    ],
    cards: [
      createMedia({ ...createPhoto('teal'), kind: 'sticker' }),
      createMedia(createAttachment({ state: 'unavailable', url: '' })),
      createMessage({
        text: '',
        location: {
          latitude: 36.19,
          longitude: 44.01,
          name: 'Citadel Hotel',
          address: '60 Meter Road, Erbil',
        },
      }),
      createMessage({
        text: '',
        sharedContacts: [{ name: 'Dana Aziz', phone: '+964 750 123 4567' }],
      }),
      createMessage({ text: '', contentType: 'unsupported' }),
    ],
    origins: [
      createOwnReply({ origin: 'campaign', text: entryTitle }),
      createMessage({
        text: followUp,
        ad: { headline: 'Oslo sofa, 20% off', url: 'https://zagros.example' },
      }),
      createEvent({ type: 'contact_filled', field: 'company', value: 'Citadel Hotel' }),
      createEvent({ type: 'stage_moved', value: 'Proposal', undone: true }),
      createReply({ author: 'ai', origin: 'away', text: answer }),
      createMessage({ subject: entryTitle, text: question, hasFullText: true }),
    ],
  };
  return { timelines, answer, draftFields: { text: draftText, entryTitle } };
}
