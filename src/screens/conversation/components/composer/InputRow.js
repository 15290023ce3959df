import Check from 'lucide-react-native/icons/check';
import Lock from 'lucide-react-native/icons/lock';
import Mic from 'lucide-react-native/icons/mic';
import Plus from 'lucide-react-native/icons/plus';
import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import Zap from 'lucide-react-native/icons/zap';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';

import { Icon, IconButton, TextInput } from '../../../../components';
import { getInputText, textChanged } from '../../../../redux/composerSlice';
import { colors, spacing, TOUCH_TARGET } from '../../../../theme';
import { getPlatformType } from '../../../shared/channelTypes';
import { useSubmitComposition } from '../../hooks/useSubmitComposition';
import { useThread } from '../../ThreadContext';

const MAX_TEXT_LENGTH = 20_000;

function SubmitButton({ composition, onRecord }) {
  const { t } = useTranslation('conversation');
  const { submitComposition, canSubmit, canRecord } = useSubmitComposition(composition);
  if (canRecord) {
    return <IconButton icon={Mic} variant="primary" label={t('voice.record')} onPress={onRecord} />;
  }
  const buttonProps = { variant: 'primary', disabled: !canSubmit, onPress: submitComposition };
  if (composition.kind === 'note') {
    return (
      <IconButton
        {...buttonProps}
        icon={Check}
        label={t('composer.addNote')}
        style={styles.noteButton}
      />
    );
  }
  if (composition.revision?.type === 'edit') {
    return <IconButton {...buttonProps} icon={Check} label={t('common:actions.save')} />;
  }
  return <IconButton {...buttonProps} icon={SendHorizontal} mirrored label={t('composer.send')} />;
}

export function InputRow({ composition, channelType, onRecord }) {
  const { t } = useTranslation('conversation');
  const dispatch = useDispatch();
  const { conversationId, openOverlay } = useThread();
  const inputRef = useRef(null);
  const { kind, replyTo, revision } = composition;
  const isNote = kind === 'note';
  const hasTools = !isNote && !revision;
  const sourceId = (revision?.source ?? replyTo)?.id;
  const channel = t(`common:channelTypes.${getPlatformType(channelType)}`);

  useEffect(() => {
    if (sourceId) {
      inputRef.current.focus();
    }
  }, [sourceId]);

  return (
    <View style={styles.row}>
      <View style={[styles.frame, !hasTools && styles.padded, isNote && styles.noteFrame]}>
        {hasTools && (
          <IconButton
            icon={Plus}
            variant="ghost"
            label={t('attach.title')}
            onPress={() => openOverlay('attach')}
          />
        )}
        {isNote && (
          <View style={styles.lock}>
            <Icon icon={Lock} size={16} color="note" />
          </View>
        )}
        <TextInput
          ref={inputRef}
          testID="composer-input"
          accessibilityLabel={t(`kinds.${kind}`)}
          multiline
          value={getInputText(composition)}
          placeholder={
            isNote ? t('composer.notePlaceholder') : t('composer.placeholder', { channel })
          }
          maxLength={MAX_TEXT_LENGTH}
          style={styles.input}
          onChangeText={(text) => dispatch(textChanged({ conversationId, text }))}
        />
        {hasTools && (
          <IconButton
            icon={Zap}
            size={19}
            variant="ghost"
            label={t('savedReplies.title')}
            onPress={() => openOverlay('savedReplies')}
          />
        )}
      </View>
      <SubmitButton composition={composition} onRecord={onRecord} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  frame: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'flex-end',
    minHeight: TOUCH_TARGET + 2,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: 23,
    backgroundColor: colors.input,
  },
  padded: { paddingHorizontal: 14 },
  noteFrame: { borderColor: colors.warningBorder, backgroundColor: colors.warningSurface },
  noteButton: { backgroundColor: colors.note },
  lock: { height: TOUCH_TARGET, justifyContent: 'center', marginEnd: spacing.sm },
  input: {
    flex: 1,
    minWidth: 0,
    maxHeight: 132,
    alignSelf: 'center',
    paddingHorizontal: 0,
    paddingVertical: 10,
  },
});
