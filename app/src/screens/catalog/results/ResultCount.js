import Text from '../../../components/Text';
import useAnnouncement from '../../../hooks/useAnnouncement';
import { formatTotal } from './facets';

export default function ResultCount({ query }) {
  const total = query.isPlaceholderData ? null : formatTotal(query.data);
  useAnnouncement(total);
  return (
    <Text strong role="status" color={total ? 'text' : 'quiet'}>
      {total ?? 'Searching…'}
    </Text>
  );
}
