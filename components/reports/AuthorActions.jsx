import { useTranslation } from 'react-i18next';
import { useContent } from '../../context/ContentContext';
import { useApi } from '../../context/SessionContext';
import { useGoBack } from '../../hooks/useGoBack';
import { isHandled } from '../../rules/reports';
import { Button } from '../ui/Button';
import { ConfirmButton } from '../ui/ConfirmButton';
import { DeleteButton } from '../ui/DeleteButton';

export function AuthorActions({ report }) {
  const { t } = useTranslation();
  const api = useApi();
  const { refresh } = useContent();
  const goBack = useGoBack();
  const path = `/reports/${report.id}`;

  const withdraw = () => api.patch(path, { status: 'withdrawn' }).finally(() => refresh('reports'));

  return (
    <>
      {report.status === 'new' && (
        <>
          <Button
            variant="outline"
            icon="create-outline"
            label={t('common.edit')}
            href={`${path}/edit`}
          />
          <ConfirmButton
            variant="outline"
            icon="arrow-undo-outline"
            label={t('reports.withdraw')}
            question={t('reports.withdrawQuestion', { returnObjects: true })}
            action={withdraw}
          />
        </>
      )}
      {report.status === 'resolved' && (
        <Button icon="refresh" label={t('reports.stillBroken')} href={`${path}/again`} />
      )}
      <DeleteButton
        path={path}
        message={isHandled(report) ? t('reports.deleteHandled') : t('reports.deleteUnhandled')}
        onDeleted={goBack}
      />
    </>
  );
}
