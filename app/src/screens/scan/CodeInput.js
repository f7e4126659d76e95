import IconButton from '../../components/IconButton';
import Input from '../../components/Input';
import { KEEP_FOCUS_ON_SUBMIT_PROPS } from '../../constants/inputs';
import useIsDesktop from '../../hooks/useIsDesktop';
import useCodeEntry from './useCodeEntry';

export default function CodeInput({ inputRef, onCode }) {
  const isDesktop = useIsDesktop();
  const inputProps = useCodeEntry(inputRef, onCode);
  return (
    <Input
      {...inputProps}
      // On a phone, Enter closes the keyboard, which would cover the result.
      {...(isDesktop && KEEP_FOCUS_ON_SUBMIT_PROPS)}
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
