import { useNavigation, useNavigationState, useRoute } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { Space } from '../constants/theme';
import useIsDesktop from '../hooks/useIsDesktop';
import { isTopLevelRoute } from '../navigation/railGroups';
import Column from './Column';
import IconButton from './IconButton';
import Row from './Row';
import Text from './Text';

/** The header does not scroll, so larger text would leave little room for the content. */
const MAX_FONT_SCALE = 1.3;

/** A screen's title between its back button and its actions. `content` takes the title's place. */
export default function ScreenHeader({ title, subtitle, content, actions }) {
  const navigation = useNavigation();
  const route = useRoute();
  const isDesktop = useIsDesktop();
  const canGoBack = useNavigationState(({ routes }) => routes[0].key !== route.key);
  const hasBackButton = canGoBack && !(isDesktop && isTopLevelRoute(route));

  return (
    <Row gap={isDesktop ? 'sm' : 'xs'} style={styles.header}>
      {hasBackButton && (
        <IconButton
          icon="arrow-back"
          color="text"
          label="Back"
          onPress={() => navigation.goBack()}
          style={styles.back}
        />
      )}
      <Column gap="none" fill>
        {content ?? (
          <>
            <Text
              variant={isDesktop ? 'display' : 'title'}
              level={1}
              numberOfLines={2}
              maxFontSizeMultiplier={MAX_FONT_SCALE}
            >
              {title}
            </Text>
            {Boolean(subtitle) && (
              <Text
                variant={isDesktop ? 'body' : 'small'}
                color="quiet"
                numberOfLines={1}
                maxFontSizeMultiplier={MAX_FONT_SCALE}
              >
                {subtitle}
              </Text>
            )}
          </>
        )}
      </Column>
      {actions}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 60, paddingVertical: Space.xs },
  back: { marginLeft: -12 },
});
