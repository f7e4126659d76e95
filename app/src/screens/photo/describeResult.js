/** Returns the note under a result row, which says what matched. Look-alikes have none. */
export function describeMatch({ matchedBy, matchedText }) {
  const notes = {
    barcode: `Matches barcode ${matchedText}`,
    part_number: `Matches number ${matchedText}`,
    model_number: `Fits model ${matchedText}`,
    replacement: `Replaces ${matchedText}`,
  };
  return notes[matchedBy];
}

/** Returns the `title` and `message` that summarize the `result` of POST /image-search. */
export function describeResult({ items: [bestMatch], isWeakMatch }) {
  if (!bestMatch) {
    return {
      title: 'No match',
      color: 'warning',
      message: 'Try a closer photo on a plain surface, or one of the label.',
    };
  }
  if (isWeakMatch) {
    return {
      title: 'No close match',
      color: 'warning',
      message: 'These are our best guesses. A closer photo on a plain surface may help.',
    };
  }
  const summaries = {
    barcode: {
      title: 'Barcode matched',
      message: `We read ${bestMatch.matchedText} in your photo.`,
    },
    part_number: {
      title: 'Part number matched',
      message: `We read ${bestMatch.matchedText}. Check it against your part.`,
    },
    model_number: {
      title: 'Repair parts for this model',
      message: `We read ${bestMatch.matchedText}. Check it against the nameplate.`,
    },
    appearance: {
      title: 'Products that look like this',
      message: 'A photo does not show size, so check the specs.',
    },
  };
  return summaries[bestMatch.matchedBy];
}
