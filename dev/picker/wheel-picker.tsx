import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { DateTimePicker, InlinePickerProps } from '../../src/ports/date-time-picker';
import { colors, radii } from '../../src/theme';
import { ROW_HEIGHT, Wheel } from './wheel';
import { getWheelColumns } from './wheel-columns';

/** Stands in for the iOS spinner, which renders nothing in a browser. */
export const wheelPicker: DateTimePicker = { presentation: 'inline', View: WheelPicker };

function WheelPicker({ onChange, ...options }: InlinePickerProps): ReactElement {
  function selectValue(value: Date): void {
    const { minimumDate = value, maximumDate = value } = options;
    if (value < minimumDate) onChange(minimumDate);
    else onChange(value > maximumDate ? maximumDate : value);
  }

  return (
    <View style={styles.picker}>
      <View style={styles.selectionBand} />
      {getWheelColumns(options).map((column) => (
        <Wheel
          key={column.name}
          column={column}
          onSelect={(index) => selectValue(column.getValueAt(index))}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { alignSelf: 'stretch', flexDirection: 'row', justifyContent: 'center' },
  selectionBand: {
    position: 'absolute',
    top: 2 * ROW_HEIGHT,
    left: 0,
    right: 0,
    height: ROW_HEIGHT,
    borderRadius: radii.chip,
    backgroundColor: colors.divider,
  },
});
