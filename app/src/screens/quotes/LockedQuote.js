import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { plural } from '@keyway/rules/format';
import { canConvertQuote, canCopyQuote } from '@keyway/rules/quotes';
import Button from '../../components/Button';
import Card from '../../components/Card';
import MenuRow from '../../components/MenuRow';
import Text from '../../components/Text';
import useAction from '../../hooks/useAction';
import useCurrentTime from '../../hooks/useCurrentTime';
import useGo from '../../hooks/useGo';
import useOnline from '../../hooks/useOnline';
import { api } from '../../services/api';
import { postCartUpdate, useCart } from '../../stores/cart';
import { showToast } from '../../stores/toast';
import QuoteLayout from './QuoteLayout';
import { QUOTE_DEPENDENT_PATHS, cacheQuote, getQuotePath } from './quoteRequests';
import QuoteStatusNotice from './QuoteStatusNotice';

/** Whether `cartLines` contain every line of `quote` that can still be bought. */
function isQuoteInCart(quote, cartLines) {
  const quotedLineCount = cartLines.filter(({ quoteId }) => quoteId === quote.id).length;
  const availableLineCount = quote.lines.filter(({ product }) => !product.discontinued).length;
  return quotedLineCount > 0 && quotedLineCount >= availableLineCount;
}

async function convertQuote(quoteId) {
  const { skippedSkus, ...quote } = await postCartUpdate(`${getQuotePath(quoteId)}/convert`);
  cacheQuote(quote);
  return skippedSkus;
}

function describeConversion(skippedSkus) {
  const message = 'Added to the cart at the quoted prices.';
  if (skippedSkus.length === 0) return message;
  return `${message} Skipped ${plural(skippedSkus.length, 'item')} no longer available.`;
}

function MainAction({ quote, isInCart }) {
  const go = useGo();
  const isOnline = useOnline();
  const convertAction = useAction(convertQuote, {
    refreshes: QUOTE_DEPENDENT_PATHS,
    onSuccess: (skippedSkus) => showToast(describeConversion(skippedSkus)),
  });
  // A retry after a lost response reuses `draftId`, so the server creates one draft.
  const [draftId, setDraftId] = useState(() => randomUUID());
  const copyQuote = (quoteId) => api.post(`${getQuotePath(quoteId)}/copy`, { draftId });
  const copyAction = useAction(copyQuote, {
    refreshes: QUOTE_DEPENDENT_PATHS,
    onSuccess: (draft) => {
      setDraftId(randomUUID());
      cacheQuote(draft);
      go('Quote', { id: draft.id });
    },
  });

  function renderButton(title, action) {
    return (
      <Button
        title={title}
        size="lg"
        fill
        disabled={!isOnline}
        loading={action.isPending}
        onPress={() => action.mutate(quote.id)}
      />
    );
  }

  if (canCopyQuote(quote)) return renderButton('Copy to new draft', copyAction);
  if (isInCart) return <Button title="View cart" size="lg" fill onPress={() => go('Cart')} />;
  return renderButton(
    quote.status === 'priced' ? 'Add quote to cart' : 'Put back in cart',
    convertAction,
  );
}

function NoteCard({ title, note }) {
  if (!note) return null;
  return (
    <Card title={title}>
      <Text selectable>{note}</Text>
    </Card>
  );
}

/** A quote in any status but draft. */
export default function LockedQuote({ quote, onRefresh }) {
  const go = useGo();
  const nowMs = useCurrentTime();
  const isInCart = useCart(({ lines }) => isQuoteInCart(quote, lines));
  const hasMainAction = canConvertQuote(quote) || canCopyQuote(quote);
  return (
    <QuoteLayout
      quote={quote}
      top={
        <>
          <QuoteStatusNotice quote={quote} isInCart={isInCart} nowMs={nowMs} />
          {quote.orderId && (
            <Card rows>
              <MenuRow
                icon="cube-outline"
                title="View the order"
                onPress={() => go('Order', { id: quote.orderId })}
              />
            </Card>
          )}
          <NoteCard title="From the sales desk" note={quote.salesNote} />
        </>
      }
      bottom={<NoteCard title="Note to the sales desk" note={quote.note} />}
      mainAction={hasMainAction && <MainAction quote={quote} isInCart={isInCart} />}
      onRefresh={onRefresh}
    />
  );
}
