import type { LocalDate } from '@/core/calendar';
import { saveNutrition } from '@/core/commands/nutrition';
import { GLASS_OF_WATER_ML, mapNutrients } from '@/core/nutrition';
import { strings } from '@/i18n/strings';
import type { CommandRequest } from '../shared/useActions';

export function createGlassOfWaterRequest(date: LocalDate): CommandRequest {
  return {
    command: saveNutrition({ ...mapNutrients(() => null), date, waterMl: GLASS_OF_WATER_ML }),
    confirmation: strings.nutrition.waterSaved(GLASS_OF_WATER_ML),
  };
}
