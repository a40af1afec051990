export { AddMedicationScreen as default } from '@/features/medications/AddMedicationScreen';
