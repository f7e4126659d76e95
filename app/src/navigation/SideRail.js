import { memo } from 'react';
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

/** Takes flags, not the route, so that a navigation renders only the two links that change. */
const RailLink = memo(function RailLink({ entry, isCurrentPage, isParentPage, hasParams }) {
  const { name, title, icon } = entry;
  const go = useGo();
  const isHighlighted = isCurrentPage || isParentPage;

  function handlePress() {
    if (!isCurrentPage || hasParams) go(name);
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
});

export default function SideRail({ route }) {
  const user = useUser();

  function renderLink(entry) {
    const isCurrentPage = route?.name === entry.name;
    return (
      <RailLink
        key={entry.name}
        entry={entry}
        isCurrentPage={isCurrentPage}
        isParentPage={SCREENS[route?.name]?.parent === entry.name}
        hasParams={isCurrentPage && Boolean(route.params)}
      />
    );
  }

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
          {group.filter(({ role }) => !role || role === user.role).map(renderLink)}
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
