import ScanLine from 'lucide-react-native/icons/scan-line';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card, Field, IconButton, ListCard, ListRow, OptionSheet, Text } from '../../../components';
import { getErrorMessage } from '../../../i18n/errorMessage';
import { colors, spacing } from '../../../theme';
import { CONTACT_FIELDS } from '../contactFields';

/** Says how the scan went, above the form that it filled. */
export function ScanNotice({ hasFields, errorCode, onRescan }) {
  const { t } = useTranslation('contacts');
  const warning = errorCode ? getErrorMessage({ code: errorCode }) : t('scan.nothingFound');
  return (
    <Card style={[styles.notice, hasFields ? styles.success : styles.warning]}>
      <Text variant="label" color={hasFields ? 'textSecondary' : 'warning'} style={styles.message}>
        {hasFields ? t('scan.review') : warning}
      </Text>
      <IconButton
        icon={ScanLine}
        label={t('scan.again')}
        color={hasFields ? 'accent' : 'warning'}
        onPress={onRescan}
      />
    </Card>
  );
}

/** The lines read from a card. Choosing a line and then a field calls `onAssign(field, line)`. */
export function CardText({ text, onAssign }) {
  const { t } = useTranslation('contacts');
  const [selectedLine, setSelectedLine] = useState(null);
  const lines = [...new Set(text.split('\n').filter(Boolean))];
  return (
    <Field label={t('scan.rawText')} hint={t('scan.rawTextHint')}>
      <ListCard>
        {lines.map((line) => (
          <ListRow key={line} title={line} onPress={() => setSelectedLine(line)} />
        ))}
      </ListCard>
      <OptionSheet
        visible={selectedLine !== null}
        title={t('scan.useAs')}
        options={CONTACT_FIELDS.map((field) => ({ value: field, label: t(`fields.${field}`) }))}
        onSelect={(field) => onAssign(field, selectedLine)}
        onClose={() => setSelectedLine(null)}
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: spacing.sm,
    paddingEnd: spacing.xs,
  },
  success: { borderColor: colors.accentBorder, backgroundColor: colors.accentSurface },
  warning: { borderColor: colors.warningBorder, backgroundColor: colors.warningSurface },
  message: { flex: 1 },
});
