import Notice from '../../../components/Notice';

const quoteText = (text) => `“${text}”`;

/** States which words of the query were corrected, and which the results do not match. */
export default function InterpretationNotice({ results }) {
  if (!results?.interpretation || results.items.length === 0) return null;
  const { corrections, correctedQuery, droppedWords, isNearest } = results.interpretation;
  if (corrections.length === 0 && !isNearest) return null;
  if (!isNearest) return <Notice message={`Showing results for ${quoteText(correctedQuery)}`} />;

  const sentences = corrections.map(
    ({ from, to }) => `Changed ${quoteText(from)} to ${quoteText(to)}.`,
  );
  if (droppedWords.length > 0)
    sentences.push(`Left out ${droppedWords.map(quoteText).join(', ')}.`);

  return (
    <Notice
      tone="warning"
      title="No exact match. These are the closest."
      message={sentences.join(' ')}
    />
  );
}
