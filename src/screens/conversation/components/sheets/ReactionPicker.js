import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton, Text, Touchable } from '../../../../components';
import { useIsOnline } from '../../../../hooks/useIsOnline';
import { useToast } from '../../../../hooks/useToast';
import { getTeamReaction, useSetReactionMutation } from '../../../../redux/endpoints/messages';
import { colors, radius, spacing } from '../../../../theme';

const QUICK_EMOJIS = ['👍', '❤️', '😂', '😮', '🙏'];
const EMOJI_ROWS = [
  [...QUICK_EMOJIS, '😢'],
  ['😊', '😍', '🥰', '😉', '😅', '🤔'],
  ['👌', '👏', '🤝', '💪', '👋', '👀'],
  ['🔥', '🎉', '🌹', '💯', '✅', '⭐'],
];

/**
 * Choosing the current reaction again removes it.
 *
 * @param {{message: import('../../../../api/schema').components['schemas']['Message']}} props
 */
export function ReactionPicker({ message, onPicked }) {
  const { t } = useTranslation('conversation');
  const { showError } = useToast();
  const isOffline = !useIsOnline();
  const [setReaction] = useSetReactionMutation();
  const currentEmoji = getTeamReaction(message);
  const [isExpanded, setIsExpanded] = useState(
    Boolean(currentEmoji) && !QUICK_EMOJIS.includes(currentEmoji),
  );

  function pickEmoji(emoji) {
    onPicked();
    setReaction({ message, emoji: emoji === currentEmoji ? null : emoji })
      .unwrap()
      .catch(showError);
  }

  const renderEmoji = (emoji) => (
    <Touchable
      key={emoji}
      accessibilityLabel={t('reactions.react', { emoji })}
      aria-selected={emoji === currentEmoji}
      disabled={isOffline}
      style={[styles.button, emoji === currentEmoji && styles.selected]}
      onPress={() => pickEmoji(emoji)}
    >
      <Text size={24} allowFontScaling={false}>
        {emoji}
      </Text>
    </Touchable>
  );

  if (isExpanded) {
    return EMOJI_ROWS.map((emojis) => (
      <View key={emojis[0]} style={styles.row}>
        {emojis.map(renderEmoji)}
      </View>
    ));
  }
  return (
    <View style={styles.row}>
      {QUICK_EMOJIS.map(renderEmoji)}
      <IconButton
        icon={Plus}
        color="accent"
        label={t('reactions.more')}
        disabled={isOffline}
        style={styles.button}
        onPress={() => setIsExpanded(true)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'space-between', marginTop: spacing.xs },
  button: {
    width: 48,
    height: 48,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.sheetControl,
  },
  selected: { borderWidth: 2, borderColor: colors.accent },
});
