import { type ReactElement, type ReactNode, type Ref, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  type StyleProp,
  StyleSheet,
  TextInput,
  type TextInputProps,
  View,
  type ViewStyle,
} from 'react-native';

import { colors, MAX_FONT_SCALE, opacities, radii, sizes, spacing, typography } from '@/constants';

import { useIsTextLarge } from './breakpoints';
import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';
import { Text } from './Text';

/** The number of characters that one line of a field holds at 200% text. */
const MAX_LARGE_PLACEHOLDER_LENGTH = 19;

export interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  ref?: Ref<TextInput>;
  label: string;
  /** Keeps the label for screen readers only. */
  hideLabel?: boolean;
  icon?: IconName;
  error?: string;
  /** Marks the field without showing `error`, for fields that share one message. */
  hideError?: boolean;
  hint?: string;
  /** A unit as text, or a control. */
  trailing?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** With `secureTextEntry` it also has a button that reveals the text. */
export function TextField({
  label,
  hideLabel = false,
  icon,
  error,
  hideError = false,
  hint,
  placeholder,
  trailing,
  style,
  secureTextEntry,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const { t } = useTranslation('core');
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  const isTextLarge = useIsTextLarge();
  const validIconColor = isFocused ? 'gold' : 'muted';
  // A placeholder cannot wrap or scroll, so one that would be cut is shown under the field.
  const isPlaceholderTooLong =
    isTextLarge &&
    !inputProps.multiline &&
    (placeholder ?? '').length > MAX_LARGE_PLACEHOLDER_LENGTH;
  const shownHint = isPlaceholderTooLong && !inputProps.value ? (hint ?? placeholder) : hint;

  return (
    <View style={[styles.field, style]}>
      {!hideLabel && (
        <Text variant="label" color="secondary">
          {label}
        </Text>
      )}
      <View
        style={[
          styles.box,
          isFocused && styles.focused,
          Boolean(error) && styles.invalid,
          inputProps.editable === false && styles.readOnly,
        ]}
      >
        {icon && !isTextLarge && (
          <View style={[styles.icon, inputProps.multiline && styles.multilineIcon]}>
            <Icon name={icon} color={error ? 'danger' : validIconColor} />
          </View>
        )}
        <TextInput
          aria-label={label}
          accessibilityHint={error ?? shownHint}
          keyboardAppearance="dark"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          placeholder={isPlaceholderTooLong ? undefined : placeholder}
          placeholderTextColor={colors.textMuted}
          selectionColor={colors.gold}
          secureTextEntry={secureTextEntry && !isRevealed}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[
            styles.input,
            inputProps.multiline && styles.multilineInput,
            inputProps.multiline && isTextLarge && styles.largeMultilineInput,
          ]}
          {...inputProps}
        />
        {secureTextEntry && (
          <IconButton
            variant="ghost"
            color="muted"
            icon={isRevealed ? 'visibility-off' : 'visibility'}
            label={isRevealed ? t('hidePassword') : t('showPassword')}
            onPress={() => setIsRevealed(!isRevealed)}
          />
        )}
        {typeof trailing === 'string' ? (
          <Text color="muted" style={styles.unit}>
            {trailing}
          </Text>
        ) : (
          trailing
        )}
      </View>
      {error && !hideError ? <FieldError message={error} /> : null}
      {shownHint && !error ? (
        <Text variant="small" color="muted">
          {shownHint}
        </Text>
      ) : null}
    </View>
  );
}

export function FieldError({ message }: { message: string }): ReactElement {
  return (
    <Text role="alert" aria-live="polite" variant="caption" color="danger">
      {message}
    </Text>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.input,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.input,
    borderWidth: sizes.border,
    borderColor: colors.borderStrong,
    backgroundColor: colors.input,
  },
  focused: { borderColor: colors.gold },
  invalid: { borderColor: colors.danger },
  readOnly: { opacity: opacities.pressed, borderColor: colors.border },
  icon: { paddingLeft: spacing.md },
  multilineIcon: { alignSelf: 'flex-start', paddingTop: spacing.md },
  input: {
    flex: 1,
    alignSelf: 'stretch',
    minWidth: 0,
    padding: spacing.md,
    color: colors.text,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    // The border of the box is the focus indicator.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multilineInput: { minHeight: sizes.inputMultiline, textAlignVertical: 'top' },
  largeMultilineInput: { minHeight: sizes.inputMultiline * 1.5 },
  unit: { paddingRight: spacing.md },
});
