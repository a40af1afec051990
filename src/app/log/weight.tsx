export { WeightScreen as default } from '@/features/weight/WeightScreen';
