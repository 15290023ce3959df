import { useIsFocused } from '@react-navigation/native';
import { useSelector } from 'react-redux';

import { selectIsForeground, selectIsOnline } from '../../../redux/connectionSlice';

/** Whether the user has this screen in front of them and the server can be told so. */
export function useIsViewing() {
  const isFocused = useIsFocused();
  return useSelector((state) => isFocused && selectIsForeground(state) && selectIsOnline(state));
}
