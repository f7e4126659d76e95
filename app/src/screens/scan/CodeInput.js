import IconButton from '../../components/IconButton';
import Input from '../../components/Input';
import useCodeEntry from './useCodeEntry';

export default function CodeInput({ inputRef, onCode }) {
  const inputProps = useCodeEntry(inputRef, onCode);
  return (
    <Input
      {...inputProps}
      label="Label code or part number"
      hideLabel
      placeholder="Type a code or part number"
      icon="keypad-outline"
      enterKeyHint="go"
      trailing={
        <IconButton icon="arrow-forward" label="Enter code" onPress={inputProps.onSubmitEditing} />
      }
    />
  );
}
