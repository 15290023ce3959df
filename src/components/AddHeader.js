import Plus from 'lucide-react-native/icons/plus';

import { IconButton } from './IconButton';
import { StackHeader } from './StackHeader';

/** A StackHeader with an add button, whose accessibility label is `addLabel`. */
export function AddHeader({ title, addLabel, onAdd }) {
  return (
    <StackHeader
      title={title}
      actions={<IconButton icon={Plus} color="accent" label={addLabel} onPress={() => onAdd()} />}
    />
  );
}
