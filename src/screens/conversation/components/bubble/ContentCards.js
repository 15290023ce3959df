import { useNavigation } from '@react-navigation/native';
import MapPin from 'lucide-react-native/icons/map-pin';
import Megaphone from 'lucide-react-native/icons/megaphone';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { isOpenableUrl } from '../../../../format';
import { useOpenUrl } from '../../../../hooks/useOpenUrl';
import { useQuoteSummary } from '../../hooks/useQuoteSummary';
import { InsetCard } from './InsetCard';

/** @param {{quote: import('../../../../api/schema').components['schemas']['QuotedMessage']}} props */
export function Quote({ quote, onPress }) {
  const { authorName, text } = useQuoteSummary(quote);
  return <InsetCard title={authorName} subtitle={text} onPress={onPress} />;
}

export function AdCard({ ad }) {
  const { t } = useTranslation('conversation');
  const openUrl = useOpenUrl();
  return (
    <InsetCard
      icon={Megaphone}
      title={t('bubble.fromAd')}
      subtitle={ad.headline || ad.url}
      onPress={isOpenableUrl(ad.url) ? () => openUrl(ad.url) : undefined}
    />
  );
}

export function LocationCard({ location: { latitude, longitude, name, address } }) {
  const { t } = useTranslation('conversation');
  const openUrl = useOpenUrl();
  const point = `${latitude},${longitude}`;
  const mapUrl =
    Platform.OS === 'ios'
      ? `https://maps.apple.com/?ll=${point}&q=${point}`
      : `geo:${point}?q=${point}`;
  return (
    <InsetCard
      icon={MapPin}
      title={name || t('common:contentTypes.location')}
      subtitle={address || t('bubble.openMap')}
      onPress={() => openUrl(mapUrl)}
    />
  );
}

/** @param {{contact: import('../../../../api/schema').components['schemas']['SharedContact']}} props */
export function SharedContactCard({ contact }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <InsetCard
      icon={UserPlus}
      title={contact.name || t('contentTypes.contact')}
      subtitle={contact.phone}
      onPress={() => navigation.navigate('ContactForm', { initialValues: contact })}
    />
  );
}
