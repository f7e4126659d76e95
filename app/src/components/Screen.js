import { ScrollView } from 'react-native';
import useScrollLayout from '../hooks/useScrollLayout';
import Column from './Column';
import ScreenFrame from './ScreenFrame';
import SidePanels from './SidePanels';

/**
 * A scrolling page; it takes ScreenFrame's props too. `aside` is a column at the right on the desktop
 * and follows the content on a phone. `sidebar` is a column at the left, on the desktop only.
 */
export default function Screen({ sidebar, aside, onRefresh, children, ...frame }) {
  const { panels, below, scroller } = useScrollLayout({
    narrow: frame.narrow,
    sidebar,
    aside,
    onRefresh,
  });
  return (
    <ScreenFrame {...frame}>
      <SidePanels {...panels}>
        <ScrollView {...scroller}>
          <Column>
            {children}
            {below}
          </Column>
        </ScrollView>
      </SidePanels>
    </ScreenFrame>
  );
}
