import Mail from 'lucide-react-native/icons/mail';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { channelColors, colors } from '../theme';
import { CHANNEL_LOGO_PATHS } from './channelLogoPaths';

export function ChannelIcon({ type, size = 32, round }) {
  const { t } = useTranslation();
  const logoSize = Math.round(size * 0.6);
  const frame = {
    width: size,
    height: size,
    borderRadius: size * (round ? 0.5 : 0.3),
    backgroundColor: channelColors[type],
  };
  return (
    <View role="img" accessibilityLabel={t(`channelTypes.${type}`)} style={[styles.frame, frame]}>
      {type === 'email' ? (
        <Mail size={logoSize} color={colors.white} />
      ) : (
        <Svg width={logoSize} height={logoSize} viewBox="0 0 24 24">
          <Path d={CHANNEL_LOGO_PATHS[type]} fill={colors.white} />
        </Svg>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center' },
});
