import { StyleSheet, View } from 'react-native';
import { TAGLINE } from '@keyway/rules/brand';
import Column from '../../components/Column';
import Icon from '../../components/Icon';
import Mark from '../../components/Mark';
import Row from '../../components/Row';
import Text from '../../components/Text';
import { Colors, Radius, Space } from '../../constants/theme';
import HubDrawing from './HubDrawing';

const BENEFITS = [
  { icon: 'search-outline', text: 'Find a part by name, number or photo' },
  { icon: 'barcode-outline', text: 'Restock bins by scanning, even with no signal' },
  { icon: 'cube-outline', text: 'Free next-day delivery to most areas' },
];

function Logo() {
  return (
    <Row style={styles.logo}>
      <Mark size={48} color="onDark" />
      <Column gap="none">
        <Text variant="display" color="onDark" style={styles.name}>
          Keyway
        </Text>
        <Text color="accentOnDark">{TAGLINE}</Text>
      </Column>
    </Row>
  );
}

/** The left panel of the desktop layout, or with `isCompact` the header of the phone layout. */
export default function BrandPanel({ isCompact }) {
  if (isCompact) {
    return (
      <View style={[styles.panel, styles.compactPanel]}>
        <HubDrawing style={styles.compactDrawing} />
        <Logo />
      </View>
    );
  }
  return (
    <Column gap="xl" style={[styles.panel, styles.fullPanel]}>
      <HubDrawing style={styles.fullDrawing} />
      <Logo />
      <Text variant="display" color="onDark" style={styles.headline}>
        The right part,{'\n'}the first time.
      </Text>
      <Column>
        {BENEFITS.map(({ icon, text }) => (
          <Row key={icon} gap="md">
            <Icon name={icon} size={24} color="accentOnDark" />
            <Text color="onDark" style={styles.benefit}>
              {text}
            </Text>
          </Row>
        ))}
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  panel: { overflow: 'hidden', backgroundColor: Colors.brand },
  compactPanel: { paddingHorizontal: Space.lg, paddingTop: 56, paddingBottom: 44 + Radius.lg },
  compactDrawing: { width: 250, top: 0, right: -84 },
  fullPanel: { flex: 1, padding: 2 * Space.xl },
  fullDrawing: { width: '90%', top: 440, right: '-16%' },
  logo: { gap: 12 },
  name: { lineHeight: 32 },
  headline: { marginTop: Space.xl, fontSize: 44, lineHeight: 52 },
  benefit: { fontSize: 17, lineHeight: 24 },
});
