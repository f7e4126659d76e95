import Choice from './Choice';
import Column from './Column';

/** Each of `options` has a `value`, and the props of its Choice, such as `title` and `detail`. */
export default function RadioGroup({ label, options, value, onChange }) {
  return (
    <Column gap="xs" role="radiogroup" aria-label={label}>
      {options.map(({ value: optionValue, ...choiceProps }) => (
        <Choice
          key={String(optionValue)}
          role="radio"
          checked={optionValue === value}
          onChange={() => onChange(optionValue)}
          {...choiceProps}
        />
      ))}
    </Column>
  );
}
