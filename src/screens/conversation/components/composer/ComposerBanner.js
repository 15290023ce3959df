import Pencil from 'lucide-react-native/icons/pencil';
import Reply from 'lucide-react-native/icons/reply';
import Sparkles from 'lucide-react-native/icons/sparkles';
import SpellCheck from 'lucide-react-native/icons/spell-check';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';

import { Icon, IconButton, Text } from '../../../../components';
import { replyEnded, revisionEnded } from '../../../../redux/composerSlice';
import { colors, radius, spacing } from '../../../../theme';
import { useQuoteSummary } from '../../hooks/useQuoteSummary';
import { useThread } from '../../ThreadContext';

const REVISION_ICONS = { correct: SpellCheck, draft: Sparkles, edit: Pencil };

function Banner({ icon, mirrored, title, text, createCancelAction }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { conversationId } = useThread();
  return (
    <View testID="composer-banner" style={styles.banner}>
      <Icon icon={icon} size={18} color="accent" mirrored={mirrored} />
      <View style={styles.texts}>
        <Text variant="label" weight="semibold" color="accent" numberOfLines={1}>
          {title}
        </Text>
        <Text variant="label" color="textSecondary" numberOfLines={1}>
          {text}
        </Text>
      </View>
      <IconButton
        icon={X}
        size={18}
        variant="ghost"
        label={t('actions.cancel')}
        onPress={() => dispatch(createCancelAction({ conversationId }))}
      />
    </View>
  );
}

function ReplyBanner({ quote }) {
  const { authorName, text } = useQuoteSummary(quote);
  return (
    <Banner icon={Reply} mirrored title={authorName} text={text} createCancelAction={replyEnded} />
  );
}

/** What the composer's text refers to: a revised message or draft, or else a quoted message. */
export function ComposerBanner({ composition: { replyTo, revision } }) {
  const { t } = useTranslation('conversation');
  if (!revision) {
    return replyTo && <ReplyBanner quote={replyTo} />;
  }
  return (
    <Banner
      icon={REVISION_ICONS[revision.type]}
      title={t(`revisions.${revision.type}`)}
      text={revision.source.text}
      createCancelAction={revisionEnded}
    />
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingStart: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radius.button,
    backgroundColor: colors.surface,
  },
  texts: { flex: 1 },
});
