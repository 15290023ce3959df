import { QueryContent } from './QueryContent';
import { Screen } from './Screen';
import { StackHeader } from './StackHeader';

/** Shows the skeleton or the error of `query`, for a form that cannot mount without its data. */
export function PendingScreen({ title, query }) {
  return (
    <Screen header={<StackHeader title={title} />}>
      <QueryContent query={query} />
    </Screen>
  );
}
