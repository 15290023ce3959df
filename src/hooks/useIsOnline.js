import { useSelector } from 'react-redux';

import { selectIsOnline } from '../redux/connectionSlice';

export function useIsOnline() {
  return useSelector(selectIsOnline);
}
