import { replaceEqualDeep } from '@tanstack/react-query';
import { api } from '../services/api';
import { currentUserId } from './session';
import { registerSyncTask } from './syncTasks';
import { createUserStore } from './userStore';

/** `items` are `{ sku, qty, orderNumber }`, one per part on an undelivered order of the account. */
const usePartsOnOrder = createUserStore('parts-on-order', { items: [] });

export function usePartOnOrder(sku) {
  return usePartsOnOrder(({ items }) => items.find((item) => item.sku === sku));
}

export async function refreshPartsOnOrder() {
  const userId = currentUserId();
  const response = await api.get('/scan/on-order');
  const cachedItems = usePartsOnOrder.getState().items;
  const items = replaceEqualDeep(cachedItems, response.items);
  if (userId === currentUserId() && items !== cachedItems)
    await usePartsOnOrder.setState({ items });
}

registerSyncTask(refreshPartsOnOrder);
