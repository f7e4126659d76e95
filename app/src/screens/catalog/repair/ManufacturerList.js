import { keepPreviousData } from '@tanstack/react-query';
import { useState } from 'react';
import { plural } from '@keyway/rules/format';
import Button from '../../../components/Button';
import EmptyState from '../../../components/EmptyState';
import FilterField from '../../../components/FilterField';
import ListScreen from '../../../components/ListScreen';
import MenuRow from '../../../components/MenuRow';
import useDebounced from '../../../hooks/useDebounced';
import useGo from '../../../hooks/useGo';
import usePagedQuery from '../../../hooks/usePagedQuery';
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
  const [text, setText] = useState('');
  const q = useDebounced(text.trim());
  const query = usePagedQuery(
    '/repair-parts/manufacturers',
    { q },
    { placeholderData: keepPreviousData },
  );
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
          <FilterField label="Manufacturer or model" value={text} onChangeText={setText} />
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
