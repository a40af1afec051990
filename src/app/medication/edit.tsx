export { EditMedicationScreen as default } from '@/features/medications/EditMedicationScreen';
