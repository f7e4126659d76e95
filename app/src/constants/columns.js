// The columns that follow the product in a table of lines. Each is `{ title, width, isRightAligned? }`.

export const PRICE_COLUMN = { title: 'Price', width: 176 };

export const TOTAL_COLUMN = { title: 'Total', width: 104, isRightAligned: true };

export const LINE_COLUMNS = [{ title: 'Quantity', width: 198 }, TOTAL_COLUMN];

export const READ_ONLY_COLUMNS = [{ title: 'Quantity', width: 80 }, TOTAL_COLUMN];

export const ADD_BUTTON_COLUMNS = [{ title: '', width: 76 }];
