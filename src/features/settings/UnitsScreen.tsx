import { updatePreferences } from '@/core/commands/settings';
import { Footnote } from '@/design/Card';
import { strings } from '@/i18n/strings';
import { FormScreen } from '../shared/FormScreen';
import { UnitsAndHeightCard } from './UnitsAndHeightCard';
import { useHeightForm } from './useHeightForm';

export function UnitsScreen() {
  const { form, height } = useHeightForm(updatePreferences);
  return (
    <FormScreen title={strings.settings.unitsAndHeight} form={form}>
      <UnitsAndHeightCard {...height} />
      <Footnote>{strings.settings.unitsNote}</Footnote>
    </FormScreen>
  );
}
