export { UnitsScreen as default } from '@/features/settings/UnitsScreen';
