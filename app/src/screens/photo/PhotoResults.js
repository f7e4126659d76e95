import { useQuery } from '@tanstack/react-query';
import { plural } from '@keyway/rules/format';
import Button from '../../components/Button';
import Card from '../../components/Card';
import Column from '../../components/Column';
import ListScreen from '../../components/ListScreen';
import Loading from '../../components/Loading';
import MenuRow from '../../components/MenuRow';
import Notice from '../../components/Notice';
import Picture from '../../components/Picture';
import ProductRow from '../../components/ProductRow';
import Row from '../../components/Row';
import Text from '../../components/Text';
import useAnnouncement from '../../hooks/useAnnouncement';
import useGo from '../../hooks/useGo';
import useIsDesktop from '../../hooks/useIsDesktop';
import useOnline from '../../hooks/useOnline';
import { describeMatch, describeResult } from './describeResult';
import { searchByPhoto } from './photoFiles';
import PhotoPreview from './PhotoPreview';

function describeSearch(search) {
  if (search.data) return describeResult(search.data);
  if (search.isPaused) {
    return {
      title: 'Waiting for a connection',
      message: 'We will search as soon as you are back online.',
    };
  }
  if (search.isError)
    return { title: 'The search did not finish', color: 'error', message: search.error.message };
  return { title: 'Searching…', message: 'Checking for barcodes, part numbers and look-alikes.' };
}

function LikelyCategory({ category }) {
  const go = useGo();
  return (
    <Card rows>
      <MenuRow
        leading={<Picture url={category.thumbnailUrl} size={44} />}
        title={`All ${category.name}`}
        detail={`Filter ${plural(category.productCount, 'product')} by size and spec`}
        onPress={() => go('Search', { category: category.id })}
      />
    </Card>
  );
}

function UnknownBarcodeNotice({ result: { barcodes, items } }) {
  if (barcodes.length === 0 || items.some((item) => item.matchedBy !== 'appearance')) return null;
  return <Notice tone="warning" message="The barcode in this photo is not in our catalog." />;
}

function SupportPrompt() {
  const go = useGo();
  return (
    <Card rows>
      <MenuRow
        icon="chatbubbles-outline"
        title="Not the part you need?"
        detail="Ask us and we will track it down"
        onPress={() => go('Support')}
      />
    </Card>
  );
}

export default function PhotoResults({ title, photo, onChoosePhoto, onOpenCamera }) {
  const isDesktop = useIsDesktop();
  const isOnline = useOnline();
  const search = useQuery({
    queryKey: ['image-search', photo.uri],
    queryFn: ({ signal }) => searchByPhoto(photo, signal),
    staleTime: 'static',
    gcTime: 0,
    retry: false,
  });
  const result = search.data;
  const summary = describeSearch(search);
  useAnnouncement(summary.title);

  const buttons = (
    <>
      <Button
        title="Take photo"
        icon="camera-outline"
        variant="tinted"
        fill
        disabled={!isOnline}
        onPress={onOpenCamera}
      />
      <Button
        title="Choose photo"
        icon="images-outline"
        variant="tinted"
        fill
        disabled={!isOnline}
        onPress={onChoosePhoto}
      />
    </>
  );

  return (
    <ListScreen
      title={title}
      items={result?.items}
      keyOf={(item) => item.sku}
      renderItem={(item) => <ProductRow product={item} note={describeMatch(item)} />}
      sidebar={
        <Card>
          <PhotoPreview photo={photo} width="100%" contentFit="contain" />
          {buttons}
        </Card>
      }
      top={
        <>
          <Card>
            <Row gap="md">
              {!isDesktop && <PhotoPreview photo={photo} width={84} contentFit="cover" />}
              <Column gap="xs" fill role="status">
                <Text variant="heading" level={2} color={summary.color}>
                  {summary.title}
                </Text>
                <Text color="quiet">{summary.message}</Text>
              </Column>
            </Row>
            {search.error?.isTemporary && (
              <Button title="Try again" onPress={() => search.refetch()} />
            )}
          </Card>
          {result && <UnknownBarcodeNotice result={result} />}
          {result?.likelyCategory && <LikelyCategory category={result.likelyCategory} />}
        </>
      }
      empty={search.isFetching ? <Loading /> : null}
      bottom={result && <SupportPrompt />}
      footer={!isDesktop && <Row>{buttons}</Row>}
    />
  );
}
