import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from './Icon';
import type { IconComponent } from './icons';
import { Row } from './layout';
import { Text } from './Text';

/** A large number with its unit. */
export function Figure({ value, unit }: { value: string; unit?: string }) {
  return (
    <Text variant="figure">
      {value}
      {unit !== undefined && <Text variant="label"> {unit}</Text>}
    </Text>
  );
}

/** A value under its caption, read as one element. */
export function LabeledValue({ label, children }: { label: string; children: ReactNode }) {
  return (
    <View accessible>
      <Text variant="caption">{label}</Text>
      <Text variant="label">{children}</Text>
    </View>
  );
}

export function IconCaption({ icon, children }: { icon: IconComponent; children: ReactNode }) {
  return (
    <Row>
      <Icon icon={icon} color="secondaryText" size={16} />
      <Text variant="caption">{children}</Text>
    </Row>
  );
}
