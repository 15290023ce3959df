import { useLocale } from '@react-navigation/native';

export function useIsRightToLeft() {
  return useLocale().direction === 'rtl';
}
