import BookOpen from 'lucide-react-native/icons/book-open';
import ExternalLink from 'lucide-react-native/icons/external-link';
import Link from 'lucide-react-native/icons/link';
import Megaphone from 'lucide-react-native/icons/megaphone';
import Unlink from 'lucide-react-native/icons/unlink';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  EmptyState,
  IconButton,
  ListCard,
  ListRow,
  Screen,
  StackHeader,
  Text,
} from '../../components';
import { isOpenableUrl } from '../../format';
import { useFormat } from '../../hooks/useFormat';
import { useMutationFeedback } from '../../hooks/useMutationFeedback';
import { useOpenUrl } from '../../hooks/useOpenUrl';
import { useListAdsInfiniteQuery, useUpdateAdMutation } from '../../redux/endpoints/knowledge';
import { EntryPickerSheet } from '../shared/components/EntryPickerSheet';
import { CardList } from './components/CardList';

function AdCard({ ad: { headline, url, entryId, entryTitle, createdAt }, onChoose, onUnlink }) {
  const { t } = useTranslation('knowledge');
  const openUrl = useOpenUrl();
  const { formatDay } = useFormat();

  return (
    <ListCard>
      <ListRow
        icon={Megaphone}
        iconColor="textMuted"
        title={headline || t('ads.untitled')}
        subtitle={formatDay(createdAt)}
        trailing={
          isOpenableUrl(url) && (
            <IconButton
              icon={ExternalLink}
              size={18}
              variant="ghost"
              mirrored
              label={t('ads.open')}
              onPress={() => openUrl(url)}
            />
          )
        }
      />
      <View style={styles.linkRow}>
        <ListRow
          icon={entryId ? BookOpen : Link}
          title={entryTitle ?? t('ads.link')}
          chevron={!entryId}
          style={styles.entry}
          onPress={onChoose}
        />
        {entryId && (
          <IconButton
            icon={Unlink}
            size={18}
            variant="ghost"
            label={t('ads.unlink')}
            onPress={onUnlink}
          />
        )}
      </View>
    </ListCard>
  );
}

export function AdsScreen() {
  const { t } = useTranslation('knowledge');
  const reportResult = useMutationFeedback();
  const [adToLink, setAdToLink] = useState(null);
  const query = useListAdsInfiniteQuery(undefined, { refetchOnMountOrArgChange: true });
  const [updateAd] = useUpdateAdMutation();
  const setAdEntry = (ad, entryId) =>
    reportResult(updateAd({ adId: ad.id, entryId }), t('common:saved'));

  return (
    <Screen header={<StackHeader title={t('ads.title')} />}>
      <CardList
        query={query}
        header={
          <Text variant="label" color="textMuted">
            {t('ads.hint')}
          </Text>
        }
        empty={
          <EmptyState
            icon={Megaphone}
            title={t('ads.emptyTitle')}
            message={t('ads.emptyMessage')}
          />
        }
        renderItem={({ item }) => (
          <AdCard
            ad={item}
            onChoose={() => setAdToLink(item)}
            onUnlink={() => setAdEntry(item, null)}
          />
        )}
      />
      {adToLink && (
        <EntryPickerSheet
          title={t('chooseAnswer')}
          selectedId={adToLink.entryId}
          onSelect={(entry) => setAdEntry(adToLink, entry.id)}
          onClose={() => setAdToLink(null)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  linkRow: { flexDirection: 'row', alignItems: 'center' },
  entry: { flex: 1 },
});
