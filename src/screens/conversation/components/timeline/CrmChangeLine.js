import Sparkles from 'lucide-react-native/icons/sparkles';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon, Text, Touchable } from '../../../../components';
import { useCrmChangeText } from '../../../../hooks/useCrmChangeText';
import { useIsOnline } from '../../../../hooks/useIsOnline';
import { useToast } from '../../../../hooks/useToast';
import { useUndoCrmChangeMutation } from '../../../../redux/endpoints/contacts';
import { TOUCH_TARGET } from '../../../../theme';

/** @param {{change: import('../../../../api/schema').components['schemas']['CrmChange']}} props */
export function CrmChangeLine({ change }) {
  const { t } = useTranslation('conversation');
  const description = useCrmChangeText()(change);
  const isOnline = useIsOnline();
  const { showError } = useToast();
  const [undoCrmChange, { isLoading, isSuccess }] = useUndoCrmChangeMutation();
  const isUndone = change.undone || isSuccess;

  return (
    <View style={styles.line}>
      <Icon icon={Sparkles} size={13} color={isUndone ? 'textMuted' : 'ai'} />
      <Text variant="caption" color="textMuted" style={[styles.text, isUndone && styles.undone]}>
        {description}
      </Text>
      {isUndone ? (
        <Text variant="caption" color="textMuted">
          {t('timeline.undone')}
        </Text>
      ) : (
        <Touchable
          accessibilityHint={description}
          disabled={!isOnline || isLoading}
          style={styles.undo}
          onPress={() => undoCrmChange(change.id).unwrap().catch(showError)}
        >
          <Text variant="caption" weight="semibold" color="accent">
            {t('common:actions.undo')}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
  },
  text: { flexShrink: 1 },
  undone: { textDecorationLine: 'line-through' },
  undo: {
    minWidth: TOUCH_TARGET,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
  },
});
