import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { TAGLINE } from '@keyway/rules/brand';
import { formatMoney, plural } from '@keyway/rules/format';
import Column from '../components/Column';
import Icon from '../components/Icon';
import Mark from '../components/Mark';
import Pill from '../components/Pill';
import Row from '../components/Row';
import Text from '../components/Text';
import Touchable from '../components/Touchable';
import { Colors, Radius, Size, Space } from '../constants/theme';
import useGo from '../hooks/useGo';
import SearchBox from '../screens/catalog/SearchBox';
import { useCart } from '../stores/cart';
import { useUser } from '../stores/session';

function BarLink({ icon, title, detail, badge, ...props }) {
  return (
    <Touchable role="link" style={styles.link} {...props}>
      <Icon name={icon} size={26} color="brand" />
      <Column gap="none" style={styles.linkText}>
        <Text variant="small" strong numberOfLines={1}>
          {title}
        </Text>
        <Text variant="small" color="quiet" numberOfLines={1}>
          {detail}
        </Text>
      </Column>
      {badge > 0 && <Pill title={badge} tone="deal" solid style={styles.badge} />}
    </Touchable>
  );
}

function CartLink({ onPress }) {
  const count = useCart(({ lines }) => lines.length);
  const subtotal = useCart(({ totals }) => totals.subtotalCents);
  return (
    <BarLink
      icon="cart-outline"
      title="Cart"
      detail={formatMoney(subtotal)}
      badge={count}
      label={count > 0 ? `Cart, ${plural(count, 'item')}` : 'Cart'}
      onPress={onPress}
    />
  );
}

export default function TopBar({ route }) {
  const go = useGo();
  const user = useUser();
  const { top } = useSafeAreaInsets();
  const open = (name) => () => route?.name !== name && go(name);
  return (
    <Row role="banner" gap="md" style={[styles.bar, { paddingTop: top + 10 }]}>
      <Touchable
        role="link"
        label="Keyway home"
        onPress={open('Home')}
        style={styles.brand}
        hoverStyle={null}
      >
        <Mark size={36} />
        <Column gap="none">
          <Text variant="title" color="brand" style={styles.name}>
            Keyway
          </Text>
          <Text variant="small" color="quiet">
            {TAGLINE}
          </Text>
        </Column>
      </Touchable>
      <View style={styles.search}>
        <SearchBox query={route?.name === 'Search' ? route.params?.q : undefined} />
      </View>
      <BarLink
        icon="person-circle-outline"
        title={user.name}
        detail={user.account.companyName}
        onPress={open('Account')}
      />
      <CartLink onPress={open('Cart')} />
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: {
    zIndex: 2,
    paddingBottom: 10,
    paddingHorizontal: Space.md,
    backgroundColor: Colors.card,
    borderBottomWidth: 1,
    borderColor: Colors.border,
  },
  brand: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    width: Size.rail - Space.xs,
    minHeight: Size.touch,
    paddingLeft: Space.xs,
    borderRadius: Radius.md,
  },
  name: { lineHeight: 22 },
  search: { flex: 1, zIndex: 1 },
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: Size.touch,
    paddingHorizontal: Space.sm,
    borderRadius: Radius.md,
  },
  linkText: { minWidth: 72, maxWidth: 150 },
  badge: { position: 'absolute', top: 0, left: 20, paddingHorizontal: 6, paddingVertical: 1 },
});
