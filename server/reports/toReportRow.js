import { reportSchema } from '../../rules/reports.js';
import { village } from '../../rules/village.js';
import { ApiError } from '../http/errors.js';

const outsideVillage = () =>
  new ApiError(400, 'outside_village', 'Location is outside the village', {
    lat: 'outsideVillage',
  });

/** Checks a report's fields and gives its columns. With no pin, it lies at the village centre. */
export function toReportRow(fields) {
  const { data, error } = reportSchema.safeParse(fields);
  if (error?.issues.some(({ message }) => message === 'outsideVillage')) throw outsideVillage();
  if (error) throw error;
  const approximate = data.lat === null;
  const { lat, lng } = approximate ? village.centre : data;
  return { ...data, lat, lng, approximate };
}
