import { LegendList } from '@legendapp/list/react-native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useContentSpacing } from '../../hooks/useContentSpacing';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { ActionButton } from './Button';
import { NotLoaded } from './Loaded';
import { OfflineNotice } from './OfflineNotice';
import { KeyboardScroll } from './Scroll';
import { SectionTitle } from './Section';

const NO_ITEMS = [];
const NOTHING_TO_READ = { data: {} };
const renderScroll = (props) => <KeyboardScroll {...props} />;
const idOf = (item) => item.id;
const typeOf = (item) => (item.heading ? 'heading' : 'item');

/**
 * A screen's list, with its loading, error, empty and offline states. Only the rows near the
 * screen are mounted. `items` defaults to those of `read`, and may hold `{ heading }` rows.
 */
export function List({
  read = NOTHING_TO_READ,
  items,
  renderItem,
  title,
  header,
  empty,
  footer,
  onRefresh,
}) {
  const { t } = useTranslation();
  const spacing = useContentSpacing();
  const refreshControl = usePullToRefresh(onRefresh ?? read.reload);
  const rows = items ?? read.data?.items ?? NO_ITEMS;

  const renderRow = ({ item, index }) => (
    <View className="pb-2.5">
      {item.heading ? <SectionTitle>{item.heading}</SectionTitle> : renderItem(item, index)}
    </View>
  );
  const showMore = read.data?.nextCursor && (
    <ActionButton variant="outline" label={t('common.showMore')} action={read.loadMore} />
  );

  return (
    <LegendList
      style={{ flex: 1 }}
      contentContainerStyle={spacing}
      data={rows}
      extraData={renderItem}
      renderItem={renderRow}
      keyExtractor={idOf}
      getItemType={typeOf}
      estimatedItemSize={90}
      recycleItems
      renderScrollComponent={renderScroll}
      keyboardDismissMode="on-drag"
      refreshControl={refreshControl}
      ListHeaderComponent={
        <View className="gap-3 pb-3">
          {title}
          {read.data && <OfflineNotice />}
          {header}
        </View>
      }
      ListFooterComponent={
        <View className="gap-4">
          {!read.data && <NotLoaded read={read} />}
          {read.data && rows.length === 0 && empty}
          {footer ?? showMore}
        </View>
      }
    />
  );
}
