import { useState } from 'react';
import Button from '../../components/Button';
import Chip from '../../components/Chip';
import ChipBar from '../../components/ChipBar';
import Column from '../../components/Column';
import Dialog from '../../components/Dialog';
import IconButton from '../../components/IconButton';
import Row from '../../components/Row';
import Text from '../../components/Text';
import { addMonths, formatMonth, getCurrentMonth, getPeriodPresets } from './months';

const EARLIEST_MONTH = '2000-01';

function MonthStepper({ label, month, minMonth, maxMonth, onChange }) {
  return (
    <Row spread>
      <IconButton
        icon="chevron-back"
        label={`${label}: earlier`}
        disabled={month <= minMonth}
        onPress={() => onChange(addMonths(month, -1))}
      />
      <Column gap="none" fill aria-live="polite">
        <Text variant="small" color="quiet" center>
          {label}
        </Text>
        <Text variant="heading" center>
          {formatMonth(month)}
        </Text>
      </Column>
      <IconButton
        icon="chevron-forward"
        label={`${label}: later`}
        disabled={month >= maxMonth}
        onPress={() => onChange(addMonths(month, 1))}
      />
    </Row>
  );
}

function PeriodDialog({ period, onChange, onClose }) {
  const [from, setFrom] = useState(period.from);
  const [to, setTo] = useState(period.to);

  function handleApply() {
    onChange({ from, to });
    onClose();
  }

  return (
    <Dialog
      title="Choose months"
      onClose={onClose}
      footer={<Button title="Show spend" fill onPress={handleApply} />}
    >
      <MonthStepper
        label="First month"
        month={from}
        minMonth={EARLIEST_MONTH}
        maxMonth={to}
        onChange={setFrom}
      />
      <MonthStepper
        label="Last month"
        month={to}
        minMonth={from}
        maxMonth={getCurrentMonth()}
        onChange={setTo}
      />
    </Dialog>
  );
}

export default function PeriodPicker({ period, onChange }) {
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const presets = getPeriodPresets();
  const selectedPreset = presets.find(({ from, to }) => from === period.from && to === period.to);
  return (
    <>
      <ChipBar>
        {presets.map((preset) => (
          <Chip
            key={preset.title}
            title={preset.title}
            selected={preset === selectedPreset}
            onPress={() => onChange({ from: preset.from, to: preset.to })}
          />
        ))}
        <Chip
          title="Choose months"
          icon="calendar-outline"
          selected={!selectedPreset}
          onPress={() => setIsDialogOpen(true)}
        />
      </ChipBar>
      {isDialogOpen && (
        <PeriodDialog period={period} onChange={onChange} onClose={() => setIsDialogOpen(false)} />
      )}
    </>
  );
}
