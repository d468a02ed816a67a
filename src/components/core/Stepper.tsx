import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { radii, sizes, tones } from '@/constants';

import { IconButton } from './IconButton';
import { Text } from './Text';

interface StepperProps {
  /** What is counted; it completes the labels of the two buttons. */
  name: string;
  value: number;
  onChange: (value: number) => void;
  min?: number;
  max: number;
  step?: number;
  disabled?: boolean;
}

export function Stepper({
  name,
  value,
  onChange,
  min = 0,
  max,
  step = 1,
  disabled = false,
}: StepperProps): ReactElement {
  const { t } = useTranslation('core');
  return (
    <View style={styles.stepper}>
      <IconButton
        variant="ghost"
        icon={min === 0 && value === 1 ? 'delete-outline' : 'remove'}
        label={t('decrease', { name })}
        disabled={disabled || value <= min}
        onPress={() => onChange(Math.max(min, value - step))}
      />
      <Text aria-live="polite" variant="bodyStrong" align="center" tabular>
        {value}
      </Text>
      <IconButton
        variant="ghost"
        icon="add"
        label={t('increase', { name })}
        disabled={disabled || value >= max}
        onPress={() => onChange(Math.min(max, value + step))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.pill,
    borderWidth: sizes.border,
    borderColor: tones.action.border,
    backgroundColor: tones.action.tint,
  },
});
