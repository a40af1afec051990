export { ShotScreen as default } from '@/features/shots/ShotScreen';
