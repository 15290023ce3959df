import { ListRow } from './ListRow';
import { Switch } from './Switch';

/** A ListRow whose title labels a switch. */
export function SwitchRow({ title, value, disabled, onValueChange, ...rowProps }) {
  return (
    <ListRow
      title={title}
      trailing={
        <Switch label={title} value={value} disabled={disabled} onValueChange={onValueChange} />
      }
      {...rowProps}
    />
  );
}
