import { Picker } from '@react-native-picker/picker';
import { type ReactElement, useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, Platform, StyleSheet, View } from 'react-native';

import { ColourSwatch, FieldError, Icon, Text, Touchable } from '@/components/core';
import { colors, radii, sizes, spacing, typography } from '@/constants';
import { useLabels } from '@/hooks/useLabels';
import { isKnownVehicleColour, VEHICLE_COLOURS } from '@/lib/vehicleColours';
import type { VehicleFormValues } from '@/lib/vehicles';

/** On Android the picker is a line that opens a dialog. On iOS it is a wheel, shown on demand. */
export function ColourField(): ReactElement {
  const { t } = useTranslation('account');
  const { getColourLabel } = useLabels();
  const [isWheelOpen, setIsWheelOpen] = useState(false);
  const {
    field: { value: colour, onChange },
    fieldState: { error },
  } = useController<VehicleFormValues, 'vehicle.colour'>({
    name: 'vehicle.colour',
    rules: { required: t('vehicle.colourRequired') },
  });

  const hasWheel = Platform.OS === 'ios';
  const label = t('vehicle.colour');
  const options = isKnownVehicleColour(colour) ? VEHICLE_COLOURS : [colour, ...VEHICLE_COLOURS];
  const getOptionLabel = (option: string): string =>
    option ? getColourLabel(option) : t('vehicle.colourPlaceholder');
  const textColor = colour ? colors.text : colors.textMuted;

  const picker = (
    <Picker
      accessibilityLabel={label}
      prompt={label}
      selectedValue={colour}
      onValueChange={(option) => onChange(option)}
      dropdownIconColor={colors.textMuted}
      itemStyle={styles.wheelItem}
      style={!hasWheel && [styles.dropdown, { color: textColor }]}
    >
      {options.map((option) => (
        <Picker.Item key={option} value={option} label={getOptionLabel(option)} />
      ))}
    </Picker>
  );

  function toggleWheel(): void {
    Keyboard.dismiss();
    setIsWheelOpen(!isWheelOpen);
  }

  return (
    <View style={styles.field}>
      <Text variant="label" color="secondary">
        {label}
      </Text>
      <View style={[styles.box, isWheelOpen && styles.open, error && styles.invalid]}>
        <View style={styles.line}>
          <ColourSwatch colour={colour} />
          {hasWheel ? (
            <Touchable
              aria-label={`${label}, ${getOptionLabel(colour)}`}
              aria-expanded={isWheelOpen}
              scaleOnPress={false}
              onPress={toggleWheel}
              style={styles.wheelButton}
            >
              <Text color={colour ? 'primary' : 'muted'}>{getOptionLabel(colour)}</Text>
              <Icon name={isWheelOpen ? 'expand-less' : 'expand-more'} color="muted" />
            </Touchable>
          ) : (
            picker
          )}
        </View>
        {isWheelOpen && picker}
      </View>
      {error?.message ? <FieldError message={error.message} /> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  box: {
    borderRadius: radii.input,
    borderWidth: sizes.border,
    borderColor: colors.borderStrong,
    backgroundColor: colors.input,
  },
  open: { borderColor: colors.gold },
  invalid: { borderColor: colors.danger },
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
  },
  dropdown: {
    flex: 1,
    minHeight: sizes.input,
    borderWidth: 0,
    backgroundColor: colors.input,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
  },
  wheelButton: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    minHeight: sizes.input,
    paddingLeft: spacing.xs,
  },
  wheelItem: { color: colors.text },
});
