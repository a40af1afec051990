import { useState, type ReactNode, type Ref } from 'react';
import { Pressable, TextInput, View, type TextInputProps } from 'react-native';
import { Icon } from './Icon';
import { CircleAlertIcon, type IconComponent } from './icons';
import { Column, Row } from './layout';
import { Text } from './Text';
import { createThemedStyles, useTheme } from './theme';
import { fontFamilies, radii, spacing } from './tokens';
import { useAnnouncement } from './useAnnouncement';

export function FieldError({ message }: { message: string | undefined }) {
  useAnnouncement(message);
  if (message === undefined) return null;
  return (
    <Row role="alert" align="flex-start">
      <Icon icon={CircleAlertIcon} color="danger" />
      <Text variant="smallLabel" color="danger">
        {message}
      </Text>
    </Row>
  );
}

interface FieldFrameProps {
  readonly label: string;
  readonly isLabelHidden?: boolean;
  readonly error?: string;
  /** Leaves the message to a `FieldError` under a row of narrow fields. */
  readonly isErrorHidden?: boolean;
}

function FieldFrame({
  label,
  isLabelHidden,
  error,
  isErrorHidden,
  children,
}: FieldFrameProps & { children: ReactNode }) {
  return (
    <Column gap="xs">
      {!isLabelHidden && <Text variant="caption">{label}</Text>}
      {children}
      {!isErrorHidden && <FieldError message={error} />}
    </Column>
  );
}

type InputProps = Pick<
  TextInputProps,
  'inputMode' | 'multiline' | 'autoFocus' | 'autoCorrect' | 'autoCapitalize' | 'placeholder'
>;

export interface TextFieldProps extends FieldFrameProps, InputProps {
  readonly value: string;
  readonly onChange: (text: string) => void;
  readonly inputRef?: Ref<TextInput>;
  readonly icon?: IconComponent;
  readonly unit?: string;
}

export function TextField({
  label,
  isLabelHidden,
  error,
  isErrorHidden,
  onChange,
  inputRef,
  icon,
  unit,
  ...inputProps
}: TextFieldProps) {
  const { colors } = useTheme();
  const styles = useStyles();
  const [isFocused, setFocused] = useState(false);
  const isNumeric = inputProps.inputMode === 'decimal' || inputProps.inputMode === 'numeric';
  return (
    <FieldFrame
      label={label}
      isLabelHidden={isLabelHidden}
      error={error}
      isErrorHidden={isErrorHidden}
    >
      <View
        style={[styles.box, isFocused && styles.focused, error !== undefined && styles.invalid]}
      >
        {icon && <Icon icon={icon} color="secondaryText" />}
        <TextInput
          {...inputProps}
          ref={inputRef}
          aria-label={label}
          accessibilityHint={unit}
          autoComplete="off"
          onChangeText={onChange}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          placeholderTextColor={colors.secondaryText}
          cursorColor={colors.accent}
          style={[
            styles.input,
            isNumeric && styles.numericInput,
            inputProps.multiline && styles.multilineInput,
          ]}
        />
        {Boolean(unit) && <Text variant="caption">{unit}</Text>}
      </View>
    </FieldFrame>
  );
}

interface PickerFieldProps extends FieldFrameProps {
  readonly icon: IconComponent;
  readonly text: string;
  readonly onPress: () => void;
}

/** Looks like a text field, and opens a picker. */
export function PickerField({ icon, text, onPress, ...frameProps }: PickerFieldProps) {
  const styles = useStyles();
  return (
    <FieldFrame {...frameProps}>
      <Pressable
        role="button"
        aria-label={`${frameProps.label}: ${text}`}
        onPress={onPress}
        style={({ pressed }) => [
          styles.box,
          styles.pickerBox,
          pressed && styles.focused,
          frameProps.error !== undefined && styles.invalid,
        ]}
      >
        <Icon icon={icon} color="text" />
        <Text variant="label">{text}</Text>
      </Pressable>
    </FieldFrame>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  box: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.field,
    borderWidth: 1.5,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
  pickerBox: { paddingVertical: spacing.xs },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.danger },
  input: {
    flex: 1,
    minWidth: 44,
    minHeight: 47,
    padding: 0,
    fontFamily: fontFamilies.medium,
    fontSize: 16,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  numericInput: { fontFamily: fontFamilies.semibold, fontSize: 20 },
  multilineInput: { minHeight: 88, paddingVertical: spacing.md, textAlignVertical: 'top' },
}));
