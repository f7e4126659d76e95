import { plural } from '@keyway/rules/format';
import MenuRow from '../../components/MenuRow';
import Picture from '../../components/Picture';
import Row from '../../components/Row';
import { useUser } from '../../stores/session';

/** For example "12 items · Shared by Dana Reyes". */
export function describeList(list, user) {
  const ownerName = list.ownerId === user.id ? 'you' : list.ownerName;
  const visibility = list.shared ? `Shared by ${ownerName}` : 'Personal';
  return `${plural(list.items.length, 'item')} · ${visibility}`;
}

/** A list's name and size, with up to `imageCount` of its product images. */
export default function ListRow({ list, imageCount = 0, onPress }) {
  const user = useUser();
  const distinctUrls = new Set(list.items.map(({ product }) => product?.thumbnailUrl));
  const imageUrls = [...distinctUrls].filter(Boolean).slice(0, imageCount);
  return (
    <MenuRow
      icon={list.shared ? 'people-outline' : 'list-outline'}
      title={list.name}
      detail={describeList(list, user)}
      trailing={
        <Row gap="xs">
          {imageUrls.map((url) => (
            <Picture key={url} url={url} size={40} />
          ))}
        </Row>
      }
      onPress={onPress}
    />
  );
}
