import { formatDate, formatMoney } from '@keyway/rules/format';
import { canConvertQuote } from '@keyway/rules/quotes';
import Notice from '../../components/Notice';
import { useUser } from '../../stores/session';
import { formatTimeLeft } from './quoteStatus';

/** Says where a quote that is no longer a draft stands, and what to do next. */
export default function QuoteStatusNotice({ quote, isInCart, nowMs }) {
  const user = useUser();

  if (quote.status === 'submitted') {
    const isNotified = quote.createdBy === user.id && user.prefs.notifyQuotes;
    const message = isNotified
      ? 'The prices will show here, and we will email you when they are ready.'
      : 'The prices will show here as soon as they are ready.';
    return <Notice tone="warning" icon="time" title="With the sales desk" message={message} />;
  }
  if (quote.status === 'declined') {
    return (
      <Notice
        tone="quiet"
        icon="close-circle"
        title="We could not price this quote"
        message="Copy it to a new draft to change it and ask again."
      />
    );
  }
  if (quote.orderId) {
    return <Notice tone="success" title="Ordered" message="A quote’s prices apply to one order." />;
  }
  if (!canConvertQuote(quote)) {
    return (
      <Notice
        tone="quiet"
        icon="time"
        title={`These prices ended on ${formatDate(quote.expiresAt)}`}
        message="Copy the quote to a new draft to ask for new prices."
      />
    );
  }

  const timeLeft = formatTimeLeft(quote.expiresAt, nowMs);
  const title =
    quote.savingsCents > 0
      ? `You save ${formatMoney(quote.savingsCents)} off list price`
      : 'Your prices are ready';
  const nextStep = isInCart ? 'Check out' : 'Add the quote to your cart and check out';
  return (
    <Notice
      tone="success"
      icon="pricetag"
      title={title}
      message={`${timeLeft}. ${nextStep} before it expires on ${formatDate(quote.expiresAt)}.`}
    />
  );
}
