import QuoteScreen from '../../screens/quotes/QuoteScreen';
import QuotesScreen from '../../screens/quotes/QuotesScreen';

export default {
  Quotes: { component: QuotesScreen, path: 'quotes' },
  Quote: { component: QuoteScreen, path: 'quotes/:id', parent: 'Quotes' },
};
