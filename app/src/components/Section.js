import { StyleSheet } from 'react-native';
import Button from './Button';
import Column from './Column';
import Row from './Row';
import Text from './Text';

/** A titled part of a page. `action` holds the props of a plain button beside the title. */
export default function Section({ title, action, children, style }) {
  return (
    <Column gap="sm" style={[styles.section, style]}>
      <Row spread>
        <Text variant="heading" level={2}>
          {title}
        </Text>
        {action && <Button variant="plain" size="sm" style={styles.action} {...action} />}
      </Row>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({ section: { marginTop: 4 }, action: { marginVertical: -10 } });
