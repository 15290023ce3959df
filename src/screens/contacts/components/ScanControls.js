import { useNavigation } from '@react-navigation/native';
import ImageIcon from 'lucide-react-native/icons/image';
import Keyboard from 'lucide-react-native/icons/keyboard';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon, Text, Touchable } from '../../../components';
import { useServices } from '../../../services/ServicesContext';
import { spacing } from '../../../theme';

function LabelledButton({ icon, label, ...touchableProps }) {
  return (
    <Touchable accessibilityLabel={label} style={styles.button} {...touchableProps}>
      <Icon icon={icon} size={24} />
      <Text variant="label" align="center">
        {label}
      </Text>
    </Touchable>
  );
}

/** The alternatives to the camera, on each side of `children`. */
export function ScanControls({ disabled, onScan, children }) {
  const { t } = useTranslation('contacts');
  const navigation = useNavigation();
  const { files } = useServices();
  const pickPhoto = async () => (await files.pickMedia({ limit: 1, includeVideos: false }))[0];
  return (
    <View style={styles.controls}>
      <LabelledButton
        icon={ImageIcon}
        label={t('scan.photos')}
        disabled={disabled}
        onPress={() => onScan(pickPhoto)}
      />
      {children}
      <LabelledButton
        icon={Keyboard}
        label={t('enterManually')}
        onPress={() => navigation.replace('ContactForm')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  controls: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.sm,
    paddingBottom: spacing.xl,
  },
  button: { flex: 1, alignItems: 'center', gap: spacing.xs, paddingVertical: spacing.sm },
});
