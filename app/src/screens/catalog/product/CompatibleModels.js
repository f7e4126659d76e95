import { useState } from 'react';
import { StyleSheet } from 'react-native';
import Button from '../../../components/Button';
import Card from '../../../components/Card';
import Chip from '../../../components/Chip';
import Row from '../../../components/Row';
import useGo from '../../../hooks/useGo';

const COLLAPSED_MODEL_COUNT = 12;

/** The models that a part fits. Each links to the repair parts for that model. */
export default function CompatibleModels({ product: { compatibleModels, mfrName } }) {
  const go = useGo();
  const [isExpanded, setIsExpanded] = useState(false);
  if (compatibleModels.length === 0) return null;

  const visibleModels = isExpanded
    ? compatibleModels
    : compatibleModels.slice(0, COLLAPSED_MODEL_COUNT);
  return (
    <Card title="Fits these models">
      <Row wrap style={styles.models}>
        {visibleModels.map((model) => (
          <Chip
            key={model}
            role="link"
            title={model}
            onPress={() => go('RepairParts', { manufacturer: mfrName ?? undefined, q: model })}
          />
        ))}
        {visibleModels.length < compatibleModels.length && (
          <Button
            title={`Show all ${compatibleModels.length}`}
            variant="plain"
            size="sm"
            onPress={() => setIsExpanded(true)}
          />
        )}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ models: { rowGap: 0 } });
