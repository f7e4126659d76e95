import { QueryClient } from '@tanstack/react-query';

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: { retry: (failures, error) => error.isTemporary === true && failures < 1 },
    // A save fails at once with no signal. What works offline goes through the queue.
    mutations: { networkMode: 'always' },
  },
});
