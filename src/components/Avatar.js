import User from 'lucide-react-native/icons/user';
import { StyleSheet, View } from 'react-native';

import { getInitials } from '../format';
import { avatarColors, colors, radius } from '../theme';
import { ChannelIcon } from './ChannelIcon';
import { Text } from './Text';

const MIN_SIZE_FOR_TWO_INITIALS = 32;

function getAvatarColors(name) {
  const hash = [...name].reduce((sum, character) => sum + character.codePointAt(0), 0);
  return avatarColors[hash % avatarColors.length];
}

/** Initials on a colour derived from `name`, with the logo of `channelType` in the corner. */
export function Avatar({ name, size = 48, channelType }) {
  const { background, text } = getAvatarColors(name);
  const isSmall = size < MIN_SIZE_FOR_TWO_INITIALS;
  const initials = [...getInitials(name)].slice(0, isSmall ? 1 : 2).join('');
  return (
    <View
      aria-hidden
      style={[styles.avatar, { width: size, height: size, backgroundColor: background }]}
    >
      {initials ? (
        <Text
          weight="bold"
          size={Math.round(size * (isSmall ? 0.5 : 0.36))}
          allowFontScaling={false}
          style={{ color: text }}
        >
          {initials}
        </Text>
      ) : (
        <User size={size / 2} color={text} />
      )}
      {channelType && (
        <View style={styles.channel}>
          <ChannelIcon type={channelType} size={18} round />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
  channel: {
    position: 'absolute',
    end: -4,
    bottom: -4,
    padding: 2,
    borderRadius: radius.pill,
    backgroundColor: colors.background,
  },
});
