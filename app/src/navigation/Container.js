import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { Colors } from '../constants/theme';

const theme = {
  ...DefaultTheme,
  colors: {
    primary: Colors.brand,
    background: Colors.ground,
    card: Colors.card,
    text: Colors.text,
    border: Colors.border,
    notification: Colors.deal,
  },
};

const documentTitle = {
  formatter: (options) => (options?.title ? `${options.title} · Keyway` : 'Keyway'),
};

export default function Container(props) {
  return <NavigationContainer theme={theme} documentTitle={documentTitle} {...props} />;
}
