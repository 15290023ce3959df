import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { frameStyles } from './Field';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { TextInput } from './TextInput';

const MAX_QUERY_LENGTH = 100;

export function SearchField({ value, onChangeText, placeholder, style, ...inputProps }) {
  const { t } = useTranslation();
  return (
    <View style={[frameStyles.frame, styles.frame, style]}>
      <Icon icon={Search} size={18} color="textMuted" />
      <TextInput
        role="searchbox"
        accessibilityLabel={placeholder}
        value={value}
        placeholder={placeholder}
        maxLength={MAX_QUERY_LENGTH}
        enterKeyHint="search"
        autoCapitalize="none"
        autoCorrect={false}
        style={styles.input}
        onChangeText={onChangeText}
        {...inputProps}
      />
      {value !== '' && (
        <IconButton
          icon={X}
          size={18}
          variant="ghost"
          label={t('search.clear')}
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { minHeight: 46, paddingEnd: 0 },
  input: { flex: 1, minWidth: 0, alignSelf: 'stretch', paddingVertical: 0 },
});
