import { deleteMetric } from '@/core/commands/metrics';
import type { CustomMetric, Diary } from '@/core/model';
import { strings } from '@/i18n/strings';
import type { DeleteRequest } from '../shared/useActions';

export function createMetricDeleteRequest(diary: Diary, { id, name }: CustomMetric): DeleteRequest {
  return {
    command: deleteMetric(id),
    question: strings.medications.deleteQuestion(name),
    detail: strings.medications.deleteDetail(
      diary.metricEntries.filter(({ metricId }) => metricId === id).length,
    ),
    confirmation: strings.medications.deletedMessage(name),
  };
}
