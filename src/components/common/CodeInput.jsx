import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import OtpTextInput from 'react-native-otp-textinput';
import { fontFamilies, radii, spacing } from '../../config/theme';
import { useAppTheme } from '../../hooks/useAppTheme';
import { AppText } from './AppText';
import { FieldError } from './FieldError';

const CODE_LENGTH = 6;
const MASK_CHARACTER = '●';

/** A whole code pasted after `previousCode` replaces it. */
function parseCode(text, previousCode) {
  const digits = text.replace(/\D/g, '');
  const isWholeCodeAppended =
    digits.length === previousCode.length + CODE_LENGTH;
  return isWholeCodeAppended
    ? digits.slice(-CODE_LENGTH)
    : digits.slice(0, CODE_LENGTH);
}

/**
 * A controlled six-digit field. The library's cells cannot distribute a paste
 * or be labelled separately, so they only display `value`. One invisible
 * TextInput above them receives typing, paste, autofill, screen reader focus
 * and the other props, `ref` included.
 */
export function CodeInput({
  label,
  isLabelVisible,
  value,
  error,
  isMasked,
  onChangeText,
  onComplete,
  onBlur,
  ...inputProps
}) {
  const { colors } = useAppTheme();
  const [isFocused, setIsFocused] = useState(false);
  const cellText = isMasked ? MASK_CHARACTER.repeat(value.length) : value;
  const borderColors = Array(CODE_LENGTH).fill(colors.border);
  if (isFocused) {
    borderColors[Math.min(value.length, CODE_LENGTH - 1)] = colors.primary;
  }

  function handleChangeText(text) {
    const code = parseCode(text, value);
    onChangeText(code);
    if (code.length === CODE_LENGTH && code !== value) {
      onComplete?.(code);
    }
  }

  return (
    <View style={styles.field}>
      {isLabelVisible && <AppText weight="semiBold">{label}</AppText>}
      <View>
        <View aria-hidden>
          <OtpTextInput
            key={cellText}
            defaultValue={cellText}
            inputCount={CODE_LENGTH}
            disabled
            tabIndex={-1}
            maxFontSizeMultiplier={1.3}
            tintColor={borderColors}
            offTintColor={borderColors}
            containerStyle={styles.cells}
            textInputStyle={[
              styles.cell,
              isMasked && styles.maskedCell,
              { color: colors.text, backgroundColor: colors.card },
            ]}
          />
        </View>
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          autoComplete={isMasked ? 'off' : 'one-time-code'}
          autoCorrect={false}
          inputMode="numeric"

          secureTextEntry={isMasked}
          {...inputProps}
          value={value}
          onChangeText={handleChangeText}
          onFocus={() => setIsFocused(true)}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[StyleSheet.absoluteFill, styles.input]}
        />
      </View>
      <FieldError message={error} isCentered={!isLabelVisible} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { alignSelf: 'center', gap: spacing.md, width: '100%', maxWidth: 400 },
  cells: { gap: spacing.sm },
  cell: {
    flex: 1,
    minWidth: 0,
    height: 60,
    margin: 0,
    padding: 0,
    borderWidth: 2,
    borderBottomWidth: 2,
    borderRadius: radii.tile,
    fontFamily: fontFamilies.semiBold,
    fontSize: 24,
    fontWeight: undefined,
  },
  maskedCell: { fontSize: 15 },
  input: {
    color: 'transparent',
    // Minimal text width makes every tap put the caret after the last digit.
    fontSize: 1,
    // iOS sends no touch to a view whose opacity is below 0.01. This also hides
    // the caret, whereas `caretHidden` would disable the Paste menu.
    opacity: 0.02,
  },
});
