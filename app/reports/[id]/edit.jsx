import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EditForm } from '../../../components/form/EditForm';
import {
  ReportFields,
  reportFormSchema,
  reportValues,
} from '../../../components/reports/ReportFields';
import { ReportScreen } from '../../../components/reports/ReportScreen';
import { useServices } from '../../../context/ServicesContext';
import { useApi } from '../../../context/SessionContext';
import { useMine } from '../../../hooks/useMine';
import { editReport } from '../../../utils/deliver';
import { photoNamesIn } from '../../../utils/draft';

export default function EditReport() {
  const { t } = useTranslation();
  const api = useApi();
  const { photos } = useServices();
  const [progress, setProgress] = useState(null);

  async function save(id, values) {
    await editReport({ api, photos, onProgress: setProgress }, id, values).finally(() =>
      setProgress(null),
    );
    await photos.remove(photoNamesIn(values));
  }

  return (
    <ReportScreen read={useMine('reports')} title={t('common.edit')}>
      {(report) => (
        <EditForm
          path={`/reports/${report.id}`}
          schema={reportFormSchema}
          values={reportValues(report)}
          save={(values) => save(report.id, values)}
          progress={progress}
        >
          <ReportFields />
        </EditForm>
      )}
    </ReportScreen>
  );
}
