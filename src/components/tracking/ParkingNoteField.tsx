import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { constraints } from '@/apis/constraints';
import { Chip, ChipRow, TextField } from '@/components/core';
import { spacing } from '@/constants';

const SUGGESTIONS = ['inFront', 'acrossStreet', 'hazardLights'] as const;

interface ParkingNoteFieldProps {
  value: string;
  onChange: (note: string) => void;
  onSubmit: () => void;
}

/** The suggestions spare the driver the keyboard. */
export function ParkingNoteField({
  value,
  onChange,
  onSubmit,
}: ParkingNoteFieldProps): ReactElement {
  const { t } = useTranslation('tracking');
  return (
    <View style={styles.container}>
      <TextField
        label={t('parkingNote.label')}
        placeholder={t('parkingNote.placeholder')}
        icon="local-parking"
        maxLength={constraints.ParkingNoteRequest.parkingNote.maxLength}
        returnKeyType="send"
        value={value}
        onChangeText={onChange}
        onSubmitEditing={onSubmit}
      />
      <ChipRow wrap>
        {SUGGESTIONS.map((key) => t(`parkingNote.suggestions.${key}`)).map((suggestion) => (
          <Chip
            key={suggestion}
            label={suggestion}
            selected={value === suggestion}
            onPress={() => onChange(value === suggestion ? '' : suggestion)}
          />
        ))}
      </ChipRow>
    </View>
  );
}

const styles = StyleSheet.create({ container: { gap: spacing.md } });
