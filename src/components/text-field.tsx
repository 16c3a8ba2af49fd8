import { type ReactElement, useState } from 'react';
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';

import { colors, fonts, radii, spacing, textVariants } from '../theme';
import { FieldError } from './field-error';
import { Text } from './text';

interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  label: string;
  value: string;
  /** Must store the text unchanged: validate it and pass `error`, instead of filtering it. */
  onChangeText: (text: string) => void;
  error?: string | null;
  /** Shown inside the field, such as "12 / 280" or a unit. */
  suffix?: string;
  /** For a field under a heading that already names it. */
  isLabelHidden?: boolean;
}

export function TextField({
  label,
  value,
  onChangeText,
  error,
  suffix,
  isLabelHidden = false,
  multiline,
  ...inputProps
}: TextFieldProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  // Inside a sheet, `value` arrives one commit after the keystroke. A TextInput that is given the
  // stale value in between resets its native text and cursor, so it renders this copy.
  const [text, setText] = useState(value);
  const [previousValue, setPreviousValue] = useState(value);
  if (value !== previousValue) {
    setPreviousValue(value);
    setText(value);
  }

  return (
    <View style={styles.field}>
      {!isLabelHidden && (
        <Text variant="secondary" color="secondary" aria-hidden>
          {label}
        </Text>
      )}
      <View
        style={[
          styles.box,
          multiline ? styles.multilineBox : styles.singleLineBox,
          isFocused && styles.focusedBox,
          Boolean(error) && styles.invalidBox,
        ]}
      >
        <TextInput
          aria-label={label}
          keyboardAppearance="dark"
          placeholderTextColor={colors.tertiary}
          selectionColor={colors.nap}
          multiline={multiline}
          {...inputProps}
          value={text}
          onChangeText={(nextText) => {
            setText(nextText);
            onChangeText(nextText);
          }}
          onFocus={(event) => {
            setIsFocused(true);
            inputProps.onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            inputProps.onBlur?.(event);
          }}
          style={[styles.input, multiline ? styles.multilineInput : styles.singleLineInput]}
        />
        {suffix ? (
          <Text variant="caption" color="tertiary" align="right" isTabular>
            {suffix}
          </Text>
        ) : null}
      </View>
      <FieldError message={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  box: {
    paddingHorizontal: spacing.lg,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  singleLineBox: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    borderRadius: radii.chip,
  },
  multilineBox: { paddingBottom: spacing.md, borderRadius: radii.card },
  focusedBox: { borderColor: colors.tertiary },
  invalidBox: { borderColor: colors.negative },
  input: {
    paddingHorizontal: 0,
    paddingVertical: 14,
    fontFamily: fonts.regular,
    fontSize: textVariants.body.fontSize,
    color: colors.primary,
  },
  singleLineInput: { flex: 1, minWidth: 0, minHeight: 52 },
  multilineInput: { minHeight: 92, textAlignVertical: 'top' },
});
