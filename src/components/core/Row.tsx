import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { opacities, sizes, spacing, type Tone } from '@/constants';

import { Card, Divider } from './Card';
import { Icon, type IconName, IconTile } from './Icon';
import { Section, type SectionProps } from './Section';
import { type SwitchProps, SwitchTrack } from './Switch';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useIsTextLarge } from './breakpoints';

/** A labelled card that puts a divider between its children. */
export function RowGroup({ children, ...sectionProps }: SectionProps): ReactElement {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <Section {...sectionProps}>
      <Card style={styles.group}>
        {rows.map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
      </Card>
    </Section>
  );
}

interface RowContentProps {
  label: string;
  description?: string;
  icon?: IconName;
  /** Colours the icon tile; `danger` also colours the label. */
  tone?: Tone;
  leading?: ReactNode;
}

function RowContent({
  label,
  description,
  icon,
  tone,
  leading,
  value,
}: RowContentProps & { value?: string }): ReactElement {
  const isTextLarge = useIsTextLarge();
  return (
    <>
      {leading}
      {icon && !isTextLarge && <IconTile name={icon} tone={tone} />}
      <View style={styles.text}>
        <View style={styles.labelAndValue}>
          <Text
            variant="bodyStrong"
            color={tone === 'danger' ? 'danger' : 'primary'}
            style={styles.wrappingText}
          >
            {label}
          </Text>
          {value ? (
            <Text variant="caption" color="secondary" style={styles.wrappingText}>
              {value}
            </Text>
          ) : null}
        </View>
        {description ? (
          <Text variant="caption" color="muted">
            {description}
          </Text>
        ) : null}
      </View>
    </>
  );
}

interface RowProps extends RowContentProps {
  value?: string;
  /** Replaces the chevron. */
  trailing?: ReactNode;
  onPress?: () => void;
  disabled?: boolean;
}

export function Row({
  value,
  trailing,
  onPress,
  disabled = false,
  ...contentProps
}: RowProps): ReactElement {
  const content = (
    <>
      <RowContent {...contentProps} value={value} />
      {trailing ?? (onPress && <Icon name="chevron-right" size={sizes.iconLarge} color="muted" />)}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable
      aria-label={value ? `${contentProps.label}, ${value}` : contentProps.label}
      accessibilityHint={contentProps.description}
      disabled={disabled}
      scaleOnPress={false}
      onPress={onPress}
      style={[styles.row, disabled && styles.disabled]}
    >
      {content}
    </Touchable>
  );
}

/** A row that is one switch from edge to edge. */
export function SwitchRow({
  value,
  onValueChange,
  disabled = false,
  ...contentProps
}: RowContentProps & SwitchProps): ReactElement {
  return (
    <Touchable
      role="switch"
      aria-label={contentProps.label}
      accessibilityHint={contentProps.description}
      aria-checked={value}
      disabled={disabled}
      scaleOnPress={false}
      onPress={() => onValueChange(!value)}
      style={[styles.row, disabled && styles.disabled]}
    >
      <RowContent {...contentProps} />
      <SwitchTrack value={value} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  group: { gap: 0, paddingVertical: spacing.xs },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.input,
    paddingVertical: spacing.md,
  },
  disabled: { opacity: opacities.disabled },
  text: { flex: 1 },
  // A value that does not fit beside its label moves under it, so that neither breaks a word.
  labelAndValue: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  wrappingText: { maxWidth: '100%' },
});
