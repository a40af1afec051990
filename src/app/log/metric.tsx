export { MetricEntryScreen as default } from '@/features/metrics/MetricEntryScreen';
