import { useWatch } from 'react-hook-form';
import { findCatalogProduct } from '@/core/catalog';
import { toggleLeadTime } from '@/core/commands/medications';
import { DOSE_UNITS, type DoseUnit } from '@/core/dose';
import { ROUTES, type Route, type Schedule } from '@/core/model';
import { Card } from '@/design/Card';
import { ChipGroup } from '@/design/Chips';
import { FieldError, TextField } from '@/design/fields';
import { IconCaption } from '@/design/Figure';
import { CalendarCheckIcon } from '@/design/icons';
import { Cell, Row } from '@/design/layout';
import { ListRow } from '@/design/ListRow';
import { strings } from '@/i18n/strings';
import { LeadTimeChips } from '../reminders/LeadTimeChips';
import { ROUTE_ICONS } from '../shared/routeIcons';
import type { EntryForm } from '../shared/useEntryForm';
import { useField } from '../shared/useField';
import { toSchedule, type MedicationValues } from './medicationValues';
import { ScheduleCard } from './ScheduleCard';

const text = strings.medications;

interface MedicationFieldsProps {
  readonly form: EntryForm<MedicationValues>;
  readonly onChangeProduct?: () => void;
  /** Says when the next dose falls under the schedule as it is now filled in. */
  readonly describeNextDose: (schedule: Schedule, route: Route) => string;
}

export function MedicationFields({
  form,
  onChangeProduct,
  describeNextDose,
}: MedicationFieldsProps) {
  const values = useWatch({ control: form.control }) as MedicationValues;
  const name = useField(form, 'name');
  const route = useField(form, 'route');
  const dose = useField(form, 'dose');
  const unit = useField(form, 'unit');
  const leadTimes = useField(form, 'leadTimes');
  const product = findCatalogProduct(values.catalogId);
  const schedule = toSchedule(values);

  function changeUnit(newUnit: DoseUnit) {
    if (newUnit === unit.value) return;
    unit.onChange(newUnit);
    // The same digits in the other unit would be a dose 1,000 times off.
    dose.onChange('');
  }

  return (
    <>
      <Card>
        {product ? (
          <ListRow
            compact
            icon={ROUTE_ICONS[route.value]}
            title={name.value}
            subtitle={text.productDetail(product.ingredient, route.value)}
            onPress={onChangeProduct}
          />
        ) : (
          <>
            <TextField
              {...name}
              label={strings.forms.name}
              autoCapitalize="words"
              autoCorrect={false}
            />
            <ChipGroup
              {...route}
              fill
              label={text.route}
              options={ROUTES}
              getLabel={(option) => strings.terms.routes[option]}
            />
          </>
        )}
        <Row wrap align="flex-end">
          <Cell minWidth={124}>
            <TextField {...dose} isErrorHidden label={text.dose} inputMode="decimal" />
          </Cell>
          <ChipGroup
            label={text.unit}
            options={DOSE_UNITS}
            getLabel={String}
            value={unit.value}
            onChange={changeUnit}
          />
        </Row>
        <FieldError message={dose.error} />
      </Card>
      <ScheduleCard form={form} />
      <Card title={strings.settings.reminders}>
        <LeadTimeChips
          value={leadTimes.value}
          onToggle={(leadTime) => leadTimes.onChange(toggleLeadTime(leadTimes.value, leadTime))}
        />
        {schedule && (
          <IconCaption icon={CalendarCheckIcon}>
            {describeNextDose(schedule, route.value)}
          </IconCaption>
        )}
      </Card>
    </>
  );
}
