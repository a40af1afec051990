export { SideEffectScreen as default } from '@/features/sideEffects/SideEffectScreen';
