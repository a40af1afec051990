import { UNIT_SYSTEMS, type UnitSystem } from '@/core/model';
import { Card } from '@/design/Card';
import { ChipGroup } from '@/design/Chips';
import { FieldError, TextField } from '@/design/fields';
import { Cell, Row } from '@/design/layout';
import { useFormatter } from '@/diary/hooks';
import { strings } from '@/i18n/strings';
import type { FieldProps } from '../shared/useField';
import { createHeightInput, parseHeightInput, type HeightInput } from './heightInput';

const text = strings.settings;

const HEIGHT_FIELDS = {
  metric: [{ name: 'cmText', label: text.height, unit: 'cm' }],
  imperial: [
    { name: 'feetText', label: text.heightFeet, unit: 'ft' },
    { name: 'inchesText', label: text.heightInches, unit: 'in' },
  ],
} as const;

export function UnitsAndHeightCard({ value, onChange, error }: FieldProps<HeightInput>) {
  const formatter = useFormatter();

  function changeUnitSystem(unitSystem: UnitSystem) {
    const heightCm = parseHeightInput(value);
    onChange(
      heightCm.ok
        ? createHeightInput(heightCm.value, unitSystem, formatter)
        : { ...value, unitSystem },
    );
  }

  return (
    <Card>
      <ChipGroup
        fill
        label={text.units}
        options={UNIT_SYSTEMS}
        getLabel={(system) => text.unitSystems[system]}
        value={value.unitSystem}
        onChange={changeUnitSystem}
      />
      <Row wrap align="flex-end">
        {HEIGHT_FIELDS[value.unitSystem].map(({ name, label, unit }) => (
          <Cell key={name} minWidth={110}>
            <TextField
              label={label}
              unit={unit}
              inputMode="decimal"
              value={value[name]}
              error={error}
              isErrorHidden
              onChange={(typed) => onChange({ ...value, [name]: typed, exactCm: null })}
            />
          </Cell>
        ))}
      </Row>
      <FieldError message={error} />
    </Card>
  );
}
