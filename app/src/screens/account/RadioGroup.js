import Choice from '../../components/Choice';
import Column from '../../components/Column';

/** `options` maps each value to its `{ title, detail }`. */
export default function RadioGroup({ label, options, value, onChange }) {
  return (
    <Column gap="xs" role="radiogroup" aria-label={label}>
      {Object.entries(options).map(([optionValue, { title, detail }]) => (
        <Choice
          key={optionValue}
          role="radio"
          title={title}
          detail={detail}
          checked={optionValue === value}
          onChange={() => onChange(optionValue)}
        />
      ))}
    </Column>
  );
}
