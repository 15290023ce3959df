import { skipToken } from '@reduxjs/toolkit/query';
import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';

import {
  EmptyState,
  IconButton,
  QueryContent,
  Screen,
  ScrollContent,
  StackHeader,
  TextField,
} from '../../components';
import { hasText } from '../../format';
import { useGetKnowledgeMatchQuery } from '../../redux/endpoints/knowledge';
import { spacing } from '../../theme';
import { MatchResult } from './components/MatchResult';

export function TryQuestionScreen() {
  const { t } = useTranslation('knowledge');
  const [text, setText] = useState('');
  const [question, setQuestion] = useState(null);
  const query = useGetKnowledgeMatchQuery(question ?? skipToken);

  function askQuestion() {
    if (hasText(text)) {
      Keyboard.dismiss();
      setQuestion(text.trim());
      setText('');
    }
  }

  const askButton = (
    <IconButton
      icon={SendHorizontal}
      variant="link"
      mirrored
      label={t('try.ask')}
      disabled={!hasText(text)}
      style={styles.ask}
      onPress={askQuestion}
    />
  );

  return (
    <Screen header={<StackHeader title={t('try.title')} />}>
      <TextField
        label={t('try.question')}
        value={text}
        placeholder={t('questionPlaceholder')}
        maxLength={1000}
        enterKeyHint="send"
        trailing={askButton}
        style={styles.field}
        onChangeText={setText}
        onSubmitEditing={askQuestion}
      />
      {question ? (
        <QueryContent query={query}>
          {(match) => (
            <ScrollContent onRefresh={query.refetch}>
              <MatchResult question={question} match={match} />
            </ScrollContent>
          )}
        </QueryContent>
      ) : (
        <ScrollContent>
          <EmptyState icon={Sparkles} title={t('try.emptyTitle')} message={t('try.emptyMessage')} />
        </ScrollContent>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  field: { marginHorizontal: spacing.gutter, marginBottom: spacing.sm },
  ask: { marginEnd: -spacing.sm },
});
