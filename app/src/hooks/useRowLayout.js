import { createContext, use } from 'react';
import { PRICE_COLUMN } from '../constants/columns';

/** The width of a row's padding, its image and a readable product name. */
const MIN_PRODUCT_WIDTH = 390;

/** The width of a screen's main column, without its margins and side panels. */
export const ContentWidthContext = createContext(0);

/** Returns which parts of a product row fit beside its name, given the `columns` of its controls. */
export default function useRowLayout(columns) {
  const controlsWidth = columns.reduce((sum, column) => sum + column.width, 0);
  const spareWidth = use(ContentWidthContext) - MIN_PRODUCT_WIDTH - controlsWidth;
  return { isTable: spareWidth >= 0, hasPriceColumn: spareWidth >= PRICE_COLUMN.width };
}
