import { keepPreviousData } from '@tanstack/react-query';
import { plural } from '@keyway/rules/format';
import { partKey } from '@keyway/rules/part-number';
import Chip from '../../../components/Chip';
import ChipBar from '../../../components/ChipBar';
import Column from '../../../components/Column';
import Text from '../../../components/Text';
import useApiQuery from '../../../hooks/useApiQuery';

/** Suggests the models that match `q`, of `manufacturer` if one is given. */
export default function ModelChips({ manufacturer, q, onSelect }) {
  const query = useApiQuery(
    '/repair-parts/models',
    { manufacturer, q },
    { placeholderData: keepPreviousData },
  );
  const models = query.data?.items ?? [];
  if (models.length === 0) return null;

  return (
    <Column gap="none" role="group" aria-label="Models">
      <Text variant="small" strong color="quiet">
        Models
      </Text>
      <ChipBar>
        {models.map((entry) => {
          const title = manufacturer ? entry.model : `${entry.manufacturer} ${entry.model}`;
          return (
            <Chip
              key={title}
              title={title}
              label={`${title}, ${plural(entry.partCount, 'part')}`}
              selected={Boolean(manufacturer) && partKey(entry.model) === partKey(q)}
              onPress={() => onSelect(entry)}
            />
          );
        })}
      </ChipBar>
    </Column>
  );
}
