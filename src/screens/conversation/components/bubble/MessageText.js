import { useMemo } from 'react';
import { StyleSheet } from 'react-native';

import { Text } from '../../../../components';
import { useOpenUrl } from '../../../../hooks/useOpenUrl';
import { splitMessageText } from '../../messageText';
import { useBubble } from './BubbleContext';

function Link({ href, children }) {
  const { palette, onLongPress } = useBubble();
  const openUrl = useOpenUrl();
  return (
    <Text
      role="link"
      color={palette.highlight}
      style={styles.link}
      onPress={() => openUrl(href)}
      onLongPress={onLongPress}
    >
      {children}
    </Text>
  );
}

export function MessageText({ text, maxLines }) {
  const { palette } = useBubble();
  const runs = useMemo(() => splitMessageText(text), [text]);
  return (
    <Text color={palette.text} align="content" numberOfLines={maxLines}>
      {runs.map((run, index) =>
        run.href ? (
          <Link key={index} href={run.href}>
            {run.text}
          </Link>
        ) : (
          run.text
        ),
      )}
    </Text>
  );
}

const styles = StyleSheet.create({
  link: { textDecorationLine: 'underline' },
});
