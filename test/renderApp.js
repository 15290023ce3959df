import { RootNavigator } from '../src/navigation/RootNavigator';
import { renderNavigator } from './render';

/** Renders the whole app. It loads every screen, so prefer renderScreen where that is enough. */
export function renderApp(options) {
  return renderNavigator(<RootNavigator />, options);
}
