export { RedirectHome as default } from '@/features/shared/RedirectHome';
