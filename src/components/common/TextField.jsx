import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { fontFamilies, radii, sizes, spacing } from '../../config/theme';
import { useAppTheme } from '../../hooks/useAppTheme';
import { useIsShortScreen } from '../../hooks/useIsShortScreen';
import { AppText } from './AppText';
import { FieldError } from './FieldError';

/** `error` replaces `hint` below the field. Other props, `ref` included, go to the TextInput. */
export function TextField({ label, hint, error, multiline, ...inputProps }) {
  const { colors } = useAppTheme();
  const [isFocused, setIsFocused] = useState(false);
  const multilineStyle = useIsShortScreen()
    ? styles.shortMultiline
    : styles.multiline;
  const validBorderColor = isFocused ? colors.primary : colors.border;

  return (
    <View style={styles.field}>
      <AppText weight="semiBold">{label}</AppText>
      <TextInput
        aria-label={label}
        aria-invalid={Boolean(error)}
        multiline={multiline}
        placeholderTextColor={colors.textSecondary}
        cursorColor={colors.primary}
        {...inputProps}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[
          styles.input,
          multiline && multilineStyle,
          {
            color: colors.text,
            backgroundColor: colors.card,
            borderColor: error ? colors.error : validBorderColor,
          },
        ]}
      />
      <FieldError message={error} />
      {Boolean(hint) && !error && (
        <AppText variant="label" color="textSecondary">
          {hint}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  input: {
    minHeight: sizes.button,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderWidth: 2,
    borderRadius: radii.tile,
    fontFamily: fontFamilies.regular,
    fontSize: 16,
  },
  multiline: { minHeight: 132, maxHeight: 220, textAlignVertical: 'top' },
  // Leaves room for the error between the field and the keyboard.
  shortMultiline: { height: 92, textAlignVertical: 'top' },
});
