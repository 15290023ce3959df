import Sparkles from 'lucide-react-native/icons/sparkles';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge, Card, Text } from '../../../components';
import { chooseTextLocale, LANGUAGES } from '../../../i18n/languages';
import { spacing } from '../../../theme';

/** @param {{entry: import('../../../api/schema').components['schemas']['KnowledgeEntry']}} props */
export function EntryCard({ entry: { title, questions, answers, learnedExampleCount }, onPress }) {
  const { t, i18n } = useTranslation('knowledge');
  return (
    <Card onPress={onPress}>
      <View style={styles.heading}>
        <Text weight="semibold" numberOfLines={2} style={styles.title}>
          {title}
        </Text>
        <Text variant="caption" color="textMuted">
          {t('questionCount', { count: questions.length })}
        </Text>
      </View>
      <Text variant="label" color="textSecondary" numberOfLines={2}>
        {answers[chooseTextLocale(answers, i18n.language)]}
      </Text>
      <View style={styles.badges}>
        {LANGUAGES.filter(({ locale }) => answers[locale]).map(({ locale, name }) => (
          <Badge key={locale} label={name} />
        ))}
        {learnedExampleCount > 0 && (
          <Badge
            tone="ai"
            icon={Sparkles}
            label={t('learned.badge', { total: learnedExampleCount })}
          />
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1 },
  badges: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.xs },
});
