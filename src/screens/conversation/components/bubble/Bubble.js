import Ban from 'lucide-react-native/icons/ban';
import CirclePlay from 'lucide-react-native/icons/circle-play';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import LayoutTemplate from 'lucide-react-native/icons/layout-template';
import Megaphone from 'lucide-react-native/icons/megaphone';
import Moon from 'lucide-react-native/icons/moon';
import MousePointerClick from 'lucide-react-native/icons/mouse-pointer-click';
import SpellCheck from 'lucide-react-native/icons/spell-check';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';

import { Icon, Text } from '../../../../components';
import { colors, radius, spacing, TOUCH_TARGET } from '../../../../theme';
import { isInbound } from '../../messageRules';
import { useThread } from '../../ThreadContext';
import { Attachments } from './Attachments';
import { BubbleContext, useBubble } from './BubbleContext';
import { BubbleFooter } from './BubbleFooter';
import { BubbleTouchable } from './BubbleTouchable';
import { AdCard, LocationCard, Quote, SharedContactCard } from './ContentCards';
import { MessageText } from './MessageText';
import { getPalette, isAutomated } from './palettes';

const CONTENT_ICONS = {
  button_reply: MousePointerClick,
  story_reply: CirclePlay,
  template: LayoutTemplate,
  unsupported: CircleQuestionMark,
};
const ORIGIN_ICONS = { away: Moon, campaign: Megaphone };

function Label({ icon, text }) {
  const { palette } = useBubble();
  return (
    <View style={styles.label}>
      <Icon icon={icon} size={14} color={palette.muted} />
      <Text variant="caption" weight="semibold" color={palette.muted} style={styles.labelText}>
        {text}
      </Text>
    </View>
  );
}

function FullTextButton({ message }) {
  const { t } = useTranslation('conversation');
  const { palette } = useBubble();
  const { openOverlay } = useThread();
  return (
    <BubbleTouchable style={styles.fullText} onPress={() => openOverlay('fullText', { message })}>
      <Text variant="label" weight="semibold" color={palette.highlight}>
        {t('bubble.showFullText')}
      </Text>
    </BubbleTouchable>
  );
}

function BubbleContent({ message, maxLines, onQuotePress }) {
  const { t } = useTranslation('conversation');
  const { palette } = useBubble();
  const { ad, contentType, location, origin, replyTo, sharedContacts, subject, text } = message;
  if (message.deletedAt) {
    return <Label icon={Ban} text={t('common:contentTypes.deleted')} />;
  }
  return (
    <>
      {isAutomated(message) && <Label icon={ORIGIN_ICONS[origin]} text={t(`origins.${origin}`)} />}
      {message.isCorrection && <Label icon={SpellCheck} text={t('bubble.correction')} />}
      {contentType in CONTENT_ICONS && (
        <Label icon={CONTENT_ICONS[contentType]} text={t(`common:contentTypes.${contentType}`)} />
      )}
      {ad && <AdCard ad={ad} />}
      {replyTo && <Quote quote={replyTo} onPress={() => onQuotePress(message.replyToId)} />}
      {Boolean(subject) && (
        <Text weight="bold" color={palette.text} align="content">
          {subject}
        </Text>
      )}
      {message.attachments.length > 0 && <Attachments message={message} />}
      {location && <LocationCard location={location} />}
      {sharedContacts?.map((contact, index) => (
        <SharedContactCard key={index} contact={contact} />
      ))}
      {text !== '' && <MessageText text={text} maxLines={maxLines} />}
      {message.hasFullText && <FullTextButton message={message} />}
    </>
  );
}

/** @param {{message: import('../../../../api/schema').components['schemas']['Message']}} props */
export function Bubble({ message, maxLines, onLongPress, onQuotePress }) {
  const palette = getPalette(message);
  const paletteStyle = {
    backgroundColor: colors[palette.background],
    borderColor: colors[palette.border],
  };
  // An accessible bubble would hide its controls from a screen reader; the footer has its actions.
  return (
    <BubbleContext value={{ palette, onLongPress }}>
      <Pressable
        accessible={false}
        style={({ pressed }) => [
          styles.bubble,
          isInbound(message) ? styles.inbound : styles.outbound,
          paletteStyle,
          pressed && styles.pressed,
        ]}
        onLongPress={onLongPress}
      >
        <BubbleContent message={message} maxLines={maxLines} onQuotePress={onQuotePress} />
        <BubbleFooter message={message} />
      </Pressable>
    </BubbleContext>
  );
}

const styles = StyleSheet.create({
  bubble: {
    maxWidth: '82%',
    gap: spacing.xs,
    paddingHorizontal: 13,
    paddingTop: spacing.sm,
    paddingBottom: 6,
    borderWidth: 1,
    borderRadius: radius.bubble,
  },
  inbound: { borderBottomStartRadius: 6 },
  outbound: { borderBottomEndRadius: 6 },
  pressed: { opacity: 0.85 },
  label: { flexDirection: 'row', alignItems: 'center', gap: 5 },
  labelText: { flexShrink: 1 },
  fullText: { minHeight: TOUCH_TARGET, justifyContent: 'center', marginVertical: -spacing.sm },
});
