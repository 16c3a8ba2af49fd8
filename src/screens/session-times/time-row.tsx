import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { FieldError } from '../../components/field-error';
import { Text } from '../../components/text';
import { Touchable } from '../../components/touchable';
import { colors, MIN_TOUCH_SIZE, radii, spacing } from '../../theme';

export interface PickerButton {
  /** Names the value for screen readers, such as "Start time". */
  name: string;
  value: string;
  onPress: () => void;
}

interface TimeRowProps {
  label: string;
  buttons: PickerButton[];
  error: string | null;
}

export function TimeRow({ label, buttons, error }: TimeRowProps): ReactElement {
  return (
    <View style={styles.container}>
      <View style={styles.row}>
        <Text style={styles.label}>{label}</Text>
        <View style={styles.row}>
          {buttons.map(({ name, value, onPress }) => (
            <Touchable
              key={name}
              aria-label={`${name}, ${value}`}
              onPress={onPress}
              style={styles.button}
            >
              <Text variant="label" color={error ? 'negative' : 'primary'} isTabular>
                {value}
              </Text>
            </Touchable>
          ))}
        </View>
      </View>
      <FieldError message={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm, paddingVertical: spacing.md },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    flexShrink: 1,
    alignItems: 'center',
    gap: spacing.sm,
  },
  label: { flexGrow: 1 },
  button: {
    justifyContent: 'center',
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: 10,
    borderRadius: radii.chip,
    backgroundColor: colors.divider,
  },
});
