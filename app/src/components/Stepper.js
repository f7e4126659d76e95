import { useLayoutEffect, useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { MAX_QTY } from '@keyway/rules/limits';
import { QTY_MESSAGE, parseQty, roundToPack } from '@keyway/rules/quantity';
import { Colors, Fonts, Radius, Size } from '../constants/theme';
import { commitPendingEdit, setPendingEdit } from '../stores/pendingEdit';
import { showToast } from '../stores/toast';
import IconButton from './IconButton';

/**
 * Edits a quantity in multiples of `packQty`. Typed text is committed, rounded up with a notice, on
 * blur or before the next press. With `onRemove`, the minus button removes the item at one pack.
 */
export default function Stepper({ name, value, packQty = 1, onChange, onRemove }) {
  const [typedText, setTypedText] = useState(null);
  const [focused, setFocused] = useState(false);
  const isAtMinimum = value <= packQty;

  async function changeQty(requestedQty) {
    const { qty, notice } = roundToPack(requestedQty, packQty);
    if (notice) showToast(notice);
    if (qty !== value) await onChange(qty);
  }

  async function commitTypedText() {
    const requestedQty = parseQty(typedText);
    setTypedText(null);
    if (requestedQty === null) {
      showToast(QTY_MESSAGE, { tone: 'error' });
      return false;
    }
    await changeQty(requestedQty);
    return true;
  }

  function handleBlur() {
    setFocused(false);
    commitPendingEdit();
  }

  useLayoutEffect(() => {
    if (typedText === null) return undefined;
    setPendingEdit(commitTypedText);
    return () => setPendingEdit(null);
  });

  return (
    <View style={[styles.stepper, focused && styles.focused]}>
      {isAtMinimum && onRemove ? (
        <IconButton icon="trash-outline" label={`Remove ${name}`} onPress={onRemove} />
      ) : (
        <IconButton
          icon="remove"
          label={`Fewer of ${name}`}
          disabled={isAtMinimum}
          onPress={() => changeQty(Math.max(packQty, value - packQty))}
        />
      )}
      <TextInput
        aria-label={`Quantity of ${name}`}
        value={typedText ?? String(value)}
        onChangeText={setTypedText}
        onFocus={() => setFocused(true)}
        onBlur={handleBlur}
        inputMode="numeric"
        enterKeyHint="done"
        selectTextOnFocus
        maxFontSizeMultiplier={1.2}
        style={styles.input}
      />
      <IconButton
        icon="add"
        label={`More of ${name}`}
        disabled={value + packQty > MAX_QTY}
        onPress={() => changeQty(value + packQty)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderColor: Colors.fieldBorder,
    borderRadius: Radius.md,
    backgroundColor: Colors.card,
  },
  focused: { borderColor: Colors.brand, boxShadow: `0 0 0 1px ${Colors.brand}` },
  input: {
    width: Size.touch,
    height: Size.touch,
    padding: 0,
    textAlign: 'center',
    fontFamily: Fonts.strong,
    fontSize: 16,
    color: Colors.text,
  },
});
