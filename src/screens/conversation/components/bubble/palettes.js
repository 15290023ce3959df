/** Colour tokens. `highlight` draws links and controls, and `onHighlight` what lies on them. */
const PALETTES = {
  customer: {
    background: 'inboundBubble',
    border: 'inboundBubble',
    text: 'textPrimary',
    muted: 'textSecondary',
    highlight: 'accent',
    onHighlight: 'onAccent',
  },
  user: {
    background: 'accent',
    border: 'accent',
    text: 'onAccent',
    muted: 'onAccentMuted',
    highlight: 'onAccent',
    onHighlight: 'accent',
  },
  ai: {
    background: 'aiSurface',
    border: 'aiBorder',
    text: 'textPrimary',
    muted: 'textSecondary',
    highlight: 'ai',
    onHighlight: 'onAccent',
  },
  note: {
    background: 'note',
    border: 'note',
    text: 'onNote',
    muted: 'onNoteMuted',
    highlight: 'onNote',
    onHighlight: 'note',
  },
  automated: {
    background: 'accentSurface',
    border: 'accentBorder',
    text: 'textPrimary',
    muted: 'textSecondary',
    highlight: 'accent',
    onHighlight: 'onAccent',
  },
  deleted: {
    background: 'transparent',
    border: 'border',
    text: 'textMuted',
    muted: 'textMuted',
    highlight: 'textMuted',
    onHighlight: 'onAccent',
  },
  sticker: {
    background: 'transparent',
    border: 'transparent',
    text: 'textPrimary',
    muted: 'textMuted',
    highlight: 'accent',
    onHighlight: 'onAccent',
  },
};

/**
 * An away or campaign message is text that the business wrote in advance, not the AI's.
 *
 * @param {import('../../../../api/schema').components['schemas']['Message']} message
 */
export function isAutomated({ origin }) {
  return origin === 'away' || origin === 'campaign';
}

/** @param {import('../../../../api/schema').components['schemas']['Message']} message */
export function getPalette(message) {
  if (message.kind === 'note') {
    return PALETTES.note;
  }
  if (message.deletedAt) {
    return PALETTES.deleted;
  }
  if (message.contentType === 'sticker') {
    return PALETTES.sticker;
  }
  return isAutomated(message) ? PALETTES.automated : PALETTES[message.author];
}
