export { DeleteAllScreen as default } from '@/features/backup/DeleteAllScreen';
