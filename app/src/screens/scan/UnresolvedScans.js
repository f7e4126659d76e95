import { StyleSheet } from 'react-native';
import { binLabelForm } from '@keyway/rules/forms/bin-label';
import Button from '../../components/Button';
import Column from '../../components/Column';
import Icon from '../../components/Icon';
import IconButton from '../../components/IconButton';
import ProductChoice from '../../components/ProductChoice';
import Row from '../../components/Row';
import SubstituteButton from '../../components/SubstituteButton';
import Text from '../../components/Text';
import { Tones } from '../../constants/theme';
import useGo from '../../hooks/useGo';
import useOnline from '../../hooks/useOnline';
import { assignScans, dismissScans } from '../../stores/scans';

export const PROBLEM_TITLES = {
  not_found: 'Label not recognized',
  ambiguous: 'More than one part matches',
  discontinued: 'This part is no longer available',
};

function describeScan({ status, destination, candidates, product }, isOnline) {
  if (status === 'pending') {
    return {
      tone: 'quiet',
      icon: 'time-outline',
      title: isOnline ? 'Saved. Checking…' : 'Scan saved',
      message: isOnline ? null : `It goes to the ${destination} once you are back online.`,
    };
  }
  const title = PROBLEM_TITLES[status];
  if (status === 'not_found') {
    const message = candidates.length > 0 ? 'Did you mean this part?' : null;
    return { tone: 'error', icon: 'alert-circle', title, message };
  }
  return { tone: 'warning', icon: 'warning', title, message: product?.name };
}

function UnknownCodeActions({ code, onTypeCode, onCreateLabel }) {
  const go = useGo();
  const isValidLabelCode = binLabelForm.code(code) === undefined;
  return (
    <Row wrap>
      <Button title="Type the code" variant="outline" size="sm" onPress={onTypeCode} />
      <Button
        title="Search"
        label={`Search for ${code}`}
        variant="outline"
        size="sm"
        onPress={() => go('Search', { q: code })}
      />
      {isValidLabelCode && (
        <Button title="Link to a part" variant="outline" size="sm" onPress={onCreateLabel} />
      )}
    </Row>
  );
}

/** Shows why `scans`, which share a code and a status, have no product yet, and what to do next. */
export default function UnresolvedScans({ scans, onTypeCode, onCreateLabel }) {
  const { code, status, product, candidates = [] } = scans[0];
  const { tone, icon, title, message } = describeScan(scans[0], useOnline());
  return (
    <Column
      gap="sm"
      role={status === 'pending' ? 'status' : 'alert'}
      style={[styles.entry, { backgroundColor: Tones[tone].tint }]}
    >
      <Row>
        <Icon name={icon} size={28} color={tone} />
        <Column gap="none" fill>
          <Text variant="heading" color={tone}>
            {title}
          </Text>
          <Text numberOfLines={2}>
            {scans.length > 1 ? `${code} · scanned ${scans.length} times` : code}
          </Text>
        </Column>
        <IconButton
          icon="close"
          color="quiet"
          label={`Dismiss ${code}`}
          onPress={() => dismissScans(scans)}
        />
      </Row>
      {Boolean(message) && <Text>{message}</Text>}
      {candidates.map((candidate) => (
        <ProductChoice
          key={candidate.sku}
          product={candidate}
          onChoose={() => assignScans(scans, { product: candidate })}
        />
      ))}
      {status === 'not_found' && (
        <UnknownCodeActions code={code} onTypeCode={onTypeCode} onCreateLabel={onCreateLabel} />
      )}
      {status === 'discontinued' && (
        <Row>
          <SubstituteButton product={product} />
        </Row>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ entry: { padding: 12 } });
