import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Icon from '../components/Icon';
import Text from '../components/Text';
import Touchable from '../components/Touchable';
import { Colors, Radius, Size, Space } from '../constants/theme';
import useGo from '../hooks/useGo';
import { useUser } from '../stores/session';
import { RAIL_GROUPS } from './railGroups';
import { SCREENS, getScreenPath } from './screens';

function RailLink({ entry: { name, title, icon }, route }) {
  const go = useGo();
  const isCurrentPage = route?.name === name;
  const isHighlighted = isCurrentPage || SCREENS[route?.name]?.parent === name;

  function handlePress() {
    if (!isCurrentPage || route.params) go(name);
  }

  return (
    <Touchable
      role="link"
      href={getScreenPath(name)}
      aria-current={isCurrentPage ? 'page' : undefined}
      onPress={handlePress}
      style={[styles.link, isHighlighted && styles.current]}
      hoverStyle={isHighlighted ? null : undefined}
    >
      <Icon
        name={isHighlighted ? icon : `${icon}-outline`}
        color={isHighlighted ? 'brand' : 'quiet'}
      />
      <Text strong={isHighlighted} color={isHighlighted ? 'brand' : 'text'}>
        {title}
      </Text>
    </Touchable>
  );
}

export default function SideRail({ route }) {
  const user = useUser();
  const insets = useSafeAreaInsets();
  return (
    <ScrollView
      role="navigation"
      aria-label="Main"
      style={styles.rail}
      contentContainerStyle={{ paddingBottom: insets.bottom }}
    >
      {RAIL_GROUPS.map((group, index) => (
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
