import { ListRow, Switch } from '../../../components';

/** A ListRow whose title labels a switch. */
export function SwitchRow({ title, value, onValueChange, ...rowProps }) {
  return (
    <ListRow
      title={title}
      trailing={<Switch label={title} value={value} onValueChange={onValueChange} />}
      {...rowProps}
    />
  );
}
