import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { MAX_QTY } from '@keyway/rules/limits';
import { QTY_MESSAGE, parseQty, roundToPack } from '@keyway/rules/quantity';
import { Colors, Fonts, Radius, Size } from '../constants/theme';
import { showToast } from '../stores/toast';
import IconButton from './IconButton';

/**
 * A quantity in whole packs, for the item that `name` names. A typed number is rounded up, with a
 * notice, when the field is left. With `onRemove`, minus removes the item from its last pack.
 */
export default function Stepper({ name, value, packQty = 1, onChange, onRemove }) {
  const [typed, setTyped] = useState(null);
  const [focused, setFocused] = useState(false);
  const atLeast = value <= packQty;

  function choose(wanted) {
    const { qty, notice } = roundToPack(wanted, packQty);
    setTyped(null);
    if (notice) showToast(notice);
    if (qty !== value) onChange(qty);
  }

  function leave() {
    setFocused(false);
    if (typed === null) return;
    const wanted = parseQty(typed);
    if (wanted === null) showToast(QTY_MESSAGE, { tone: 'error' });
    choose(wanted ?? value);
  }

  return (
    <View style={[styles.stepper, focused && styles.focused]}>
      {atLeast && onRemove ? (
        <IconButton icon="trash-outline" label={`Remove ${name}`} onPress={onRemove} />
      ) : (
        <IconButton
          icon="remove"
          label={`Fewer of ${name}`}
          disabled={atLeast}
          onPress={() => choose(value - packQty)}
        />
      )}
      <TextInput
        aria-label={`Quantity of ${name}`}
        value={typed ?? String(value)}
        onChangeText={setTyped}
        onFocus={() => setFocused(true)}
        onBlur={leave}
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
        onPress={() => choose(value + packQty)}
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
