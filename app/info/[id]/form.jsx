import { Redirect, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { OnlineForm } from '../../../components/info/OnlineForm';
import { DetailScreen, Screen } from '../../../components/ui/Screen';
import { useListedItem } from '../../../hooks/useRead';

/** The address comes from the page, never from the link, so no link can open another site here. */
export default function OnlineFormScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams();
  const read = useListedItem('/info', id);
  const page = read.data;

  if (!page)
    return <DetailScreen eyebrow={t('more.dailyLife')} title={t('info.form')} read={read} />;
  if (!page.formUrl) return <Redirect href={`/info/${id}`} />;
  return (
    <Screen eyebrow={new URL(page.formUrl).hostname} title={t('info.form')}>
      <OnlineForm url={page.formUrl} title={page.title} />
    </Screen>
  );
}
