import Plus from 'lucide-react-native/icons/plus';
import { StyleSheet } from 'react-native';

import { IconButton, PagedCard, SectionTitle } from '../../../components';
import { spacing } from '../../../theme';

/** A titled PagedCard with a button that adds an item. */
export function LinkedSection({ title, addLabel, onAdd, ...cardProps }) {
  return (
    <>
      <SectionTitle
        title={title}
        action={
          <IconButton icon={Plus} variant="link" size={20} label={addLabel} onPress={onAdd} />
        }
        style={styles.title}
      />
      <PagedCard {...cardProps} />
    </>
  );
}

const styles = StyleSheet.create({
  // The button's touch target takes the place of the gaps around the title.
  title: { marginTop: -spacing.sm, marginBottom: -spacing.md },
});
