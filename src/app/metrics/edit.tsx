export { EditMetricScreen as default } from '@/features/metrics/EditMetricScreen';
