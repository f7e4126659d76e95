import { ScrollView, StyleSheet, View } from 'react-native';
import Icon from '../components/Icon';
import Text from '../components/Text';
import Touchable from '../components/Touchable';
import { Colors, Radius, Size, Space } from '../constants/theme';
import useGo from '../hooks/useGo';
import { useUser } from '../stores/session';

const GROUPS = [
  [
    { name: 'Home', title: 'Home', icon: 'home' },
    { name: 'Categories', title: 'Categories', icon: 'grid' },
    { name: 'RepairParts', title: 'Repair parts', icon: 'construct' },
  ],
  [
    { name: 'QuickOrder', title: 'Quick order', icon: 'flash' },
    { name: 'Frequent', title: 'Frequently purchased', icon: 'repeat' },
    { name: 'Lists', title: 'Lists', icon: 'list' },
    { name: 'Scan', title: 'Scan', icon: 'barcode' },
    { name: 'BinLabels', title: 'Bin labels', icon: 'pricetags' },
  ],
  [
    { name: 'Quotes', title: 'Quotes', icon: 'document-text' },
    { name: 'Orders', title: 'Orders', icon: 'cube' },
    { name: 'Approvals', title: 'Approvals', icon: 'checkmark-done-circle', role: 'admin' },
    { name: 'Spend', title: 'Spend', icon: 'bar-chart', role: 'admin' },
  ],
  [
    { name: 'Account', title: 'Account', icon: 'person-circle' },
    { name: 'Support', title: 'Contact support', icon: 'help-buoy' },
  ],
];

function RailLink({ entry: { name, title, icon }, route }) {
  const go = useGo();
  const current = route?.name === name;
  return (
    <Touchable
      role="link"
      aria-current={current ? 'page' : undefined}
      onPress={() => (!current || route.params) && go(name)}
      style={[styles.link, current && styles.current]}
      hoverStyle={current ? null : undefined}
    >
      <Icon name={current ? icon : `${icon}-outline`} color={current ? 'brand' : 'quiet'} />
      <Text strong={current} color={current ? 'brand' : 'text'}>
        {title}
      </Text>
    </Touchable>
  );
}

export default function SideRail({ route }) {
  const user = useUser();
  return (
    <ScrollView role="navigation" aria-label="Main" style={styles.rail}>
      {GROUPS.map((group, index) => (
        <View key={group[0].name} style={[styles.group, index > 0 && styles.ruled]}>
          {group
            .filter(({ role }) => !role || role === user.role)
            .map((entry) => (
              <RailLink key={entry.name} entry={entry} route={route} />
            ))}
        </View>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  rail: {
    width: Size.rail,
    flexGrow: 0,
    backgroundColor: Colors.card,
    borderRightWidth: 1,
    borderColor: Colors.border,
  },
  group: { padding: Space.sm },
  ruled: { borderTopWidth: 1, borderColor: Colors.border },
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: Size.touch,
    paddingHorizontal: 12,
    borderRadius: Radius.md,
  },
  current: { backgroundColor: Colors.brandTint },
});
