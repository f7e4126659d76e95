import { Fragment, useRef } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import Icon from '../../../components/Icon';
import Text from '../../../components/Text';
import Touchable from '../../../components/Touchable';
import { Colors, Radius, Size, Space } from '../../../constants/theme';
import useGo from '../../../hooks/useGo';

export function CategoryLink({ name, id, variant = 'small' }) {
  const go = useGo();
  return (
    <Touchable
      role="link"
      onPress={() => go('Categories', { id })}
      style={styles.link}
      hoverStyle={styles.hovered}
    >
      <Text variant={variant} strong color="brand" numberOfLines={1}>
        {name}
      </Text>
    </Touchable>
  );
}

/** Links to `categories`, top level first. If they overflow, the deepest is scrolled into view. */
export default function Breadcrumbs({ categories = [], style }) {
  const scrollRef = useRef(null);
  return (
    <ScrollView
      ref={scrollRef}
      role="navigation"
      aria-label="Category path"
      horizontal
      showsHorizontalScrollIndicator={false}
      onContentSizeChange={() => scrollRef.current?.scrollToEnd({ animated: false })}
      style={[styles.bar, style]}
      contentContainerStyle={styles.content}
    >
      <CategoryLink name="All categories" />
      {categories.map(({ id, name }) => (
        <Fragment key={id}>
          <Icon name="chevron-forward" size={14} />
          <CategoryLink name={name} id={id} />
        </Fragment>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  bar: { flexGrow: 0, marginLeft: -Space.xs },
  content: { alignItems: 'center' },
  link: {
    justifyContent: 'center',
    minHeight: Size.touch,
    minWidth: Size.touch,
    paddingHorizontal: Space.xs,
    borderRadius: Radius.sm,
  },
  hovered: { backgroundColor: Colors.brandTint },
});
