export { LogMenuScreen as default } from '@/features/log/LogMenuScreen';
