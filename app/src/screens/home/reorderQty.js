import { roundToPack } from '@keyway/rules/quantity';

/** The last quantity ordered, adjusted to today's pack size and to the limit of one line. */
export const getReorderQty = ({ lastQty, product }) => roundToPack(lastQty, product.packQty).qty;
