import { StyleSheet, View } from 'react-native';
import { formatMoney } from '@keyway/rules/format';
import { formatDeliveryEstimate } from '@keyway/rules/order-format';
import Column from '../../components/Column';
import Icon from '../../components/Icon';
import Mark from '../../components/Mark';
import Row from '../../components/Row';
import Text from '../../components/Text';
import Touchable from '../../components/Touchable';
import { Colors, Radius, Space } from '../../constants/theme';
import useGo from '../../hooks/useGo';
import useIsDesktop from '../../hooks/useIsDesktop';

function describeDelivery(delivery) {
  if (!delivery) {
    return {
      title: 'Free next-day delivery to most areas',
      destination: 'Add an address to see your delivery date',
    };
  }
  const { address, deliveryOption, feeCents } = delivery;
  return {
    title:
      deliveryOption === 'next_day'
        ? 'Free next-day delivery'
        : `Standard delivery, ${formatMoney(feeCents)}`,
    estimate: `Order today, get it ${formatDeliveryEstimate(delivery)}`,
    destination: `${address.label} · ${address.city}, ${address.region} ${address.postalCode}`,
  };
}

/** The delivery promise. If `isStale`, the date may have passed, so it is left out. */
export default function DeliveryBanner({ delivery, isStale }) {
  const go = useGo();
  const isDesktop = useIsDesktop();
  const { title, estimate, destination } = describeDelivery(delivery);
  return (
    <Touchable
      role="link"
      accessibilityHint="Opens your addresses"
      style={[styles.banner, isDesktop && styles.desktopBanner]}
      hoverStyle={null}
      onPress={() => go('Addresses')}
    >
      <View style={styles.watermark}>
        <Mark size={isDesktop ? 200 : 132} color="brandDark" />
      </View>
      <Column gap="xs">
        <Text variant={isDesktop ? 'display' : 'title'} color="onDark">
          {title}
        </Text>
        {Boolean(estimate) && (
          <Text color="onDark">{isStale ? 'See your delivery date at checkout' : estimate}</Text>
        )}
        <Row gap="xs">
          <Icon name="location-outline" size={16} color="accentOnDark" />
          <Text variant="small" color="accentOnDark">
            {destination}
          </Text>
        </Row>
      </Column>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexGrow: 1,
    justifyContent: 'center',
    overflow: 'hidden',
    padding: Space.md,
    borderRadius: Radius.md,
    backgroundColor: Colors.brand,
  },
  desktopBanner: { padding: Space.lg },
  watermark: { position: 'absolute', right: -36, bottom: -40, transform: [{ rotate: '-30deg' }] },
});
