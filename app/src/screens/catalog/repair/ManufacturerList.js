import { plural } from '@keyway/rules/format';
import Button from '../../../components/Button';
import EmptyState from '../../../components/EmptyState';
import FilterField from '../../../components/FilterField';
import ListScreen from '../../../components/ListScreen';
import MenuRow from '../../../components/MenuRow';
import useFilteredList from '../../../hooks/useFilteredList';
import useGo from '../../../hooks/useGo';
import ModelChips from './ModelChips';

function NoManufacturers({ q }) {
  const go = useGo();
  if (q === '') {
    return (
      <EmptyState
        icon="construct-outline"
        title="No repair parts are listed yet"
        message="Tell us the make and model, and we will track the part down."
      >
        <Button title="Contact support" onPress={() => go('Support')} />
      </EmptyState>
    );
  }
  return (
    <EmptyState
      icon="construct-outline"
      title={`No manufacturer matches “${q}”`}
      message="If that is a model or part number, search every manufacturer for it."
    >
      <Button title="Search all repair parts" onPress={() => go('RepairParts', { q })} />
    </EmptyState>
  );
}

export default function ManufacturerList() {
  const go = useGo();
  const { query, q, fieldProps } = useFilteredList('/repair-parts/manufacturers');
  const openModel = ({ manufacturer, model }) => go('RepairParts', { manufacturer, q: model });

  return (
    <ListScreen
      title="Repair parts"
      subtitle="Who made the equipment?"
      narrow
      query={query}
      keyOf={({ name }) => name}
      top={
        <>
          <FilterField label="Manufacturer or model" {...fieldProps} />
          {q !== '' && <ModelChips q={q} onSelect={openModel} />}
        </>
      }
      renderItem={({ name, partCount }) => (
        <MenuRow
          role="link"
          title={name}
          detail={plural(partCount, 'repair part')}
          onPress={() => go('RepairParts', { manufacturer: name })}
        />
      )}
      empty={<NoManufacturers q={q} />}
    />
  );
}
