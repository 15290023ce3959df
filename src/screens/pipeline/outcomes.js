import CircleX from 'lucide-react-native/icons/circle-x';
import Trophy from 'lucide-react-native/icons/trophy';

/** The look of each outcome that closes a deal. `tone` names both a Badge tone and a colour. */
export const CLOSED_OUTCOMES = {
  won: { icon: Trophy, tone: 'success' },
  lost: { icon: CircleX, tone: 'danger' },
};
