import Ionicons from '@expo/vector-icons/Ionicons';
import { Colors } from '../constants/theme';

/** An Ionicon. It is decoration: the control around it carries the name. */
export default function Icon({ name, size = 20, color = 'quiet', style }) {
  return <Ionicons name={name} size={size} color={Colors[color]} style={style} aria-hidden />;
}
