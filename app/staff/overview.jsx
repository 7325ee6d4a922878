import { useTranslation } from 'react-i18next';
import { TOPIC_ICONS } from '../../components/alerts/topicIcons';
import { ExportButton } from '../../components/overview/ExportButton';
import { Figure } from '../../components/overview/Figure';
import { ReportsChart } from '../../components/overview/ReportsChart';
import { KIND_LOOKS } from '../../components/staff/kinds';
import { DetailScreen } from '../../components/ui/Screen';
import { Section } from '../../components/ui/Section';
import { Text } from '../../components/ui/Text';
import { useRead } from '../../hooks/useRead';
import { TOPICS } from '../../rules/alerts';

export default function Overview() {
  const { t } = useTranslation();

  function duration(hours) {
    if (hours === null) return '–';
    return hours < 48
      ? t('overview.hours', { hours: Math.ceil(hours) })
      : t('overview.days', { days: Math.round(hours / 24) });
  }

  return (
    <DetailScreen
      eyebrow={t('staff.title')}
      title={t('staff.kinds.overview.title')}
      read={useRead('/staff/overview')}
    >
      {({ waiting, reportsByMonth, medianHoursToResolve, reach, missedSearches }) => (
        <>
          <Section title={t('overview.waiting')}>
            <Figure
              href="/staff/reports?status=new"
              {...KIND_LOOKS.reports}
              title={t('overview.newReports')}
              value={waiting.newReports}
            />
            <Figure
              href="/staff/reports"
              icon="construct-outline"
              title={t('overview.openReports')}
              value={waiting.openReports}
            />
            <Figure
              href="/staff/ideas"
              {...KIND_LOOKS.ideas}
              title={t('overview.ideas')}
              value={waiting.ideas}
            />
          </Section>
          <Section title={t('overview.byMonth')}>
            <ReportsChart months={reportsByMonth} />
            <Figure
              icon="timer-outline"
              tone="success"
              title={t('overview.median')}
              value={duration(medianHoursToResolve)}
            />
            <ExportButton />
          </Section>
          <Section title={t('overview.reach')}>
            {TOPICS.map((topic) => (
              <Figure
                key={topic}
                icon={TOPIC_ICONS[topic]}
                title={t(`alerts.topics.${topic}`)}
                value={reach[topic]}
              />
            ))}
          </Section>
          <Section title={t('overview.missed')}>
            {missedSearches.length === 0 && <Text tone="muted">{t('overview.noneMissed')}</Text>}
            {missedSearches.map(({ query, count }) => (
              <Figure key={query} title={query} value={count} />
            ))}
          </Section>
        </>
      )}
    </DetailScreen>
  );
}
