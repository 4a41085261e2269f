import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import type { RefreshControlProps } from 'react-native';

import { useTheme } from '@Contexts/ThemeContext';

/** Returns RefreshControl props that refetch every query of the visible screen. */
export function usePullToRefresh(): RefreshControlProps {
  const queryClient = useQueryClient();
  const { colors } = useTheme();
  const [isRefreshing, setIsRefreshing] = useState(false);

  return {
    refreshing: isRefreshing,
    colors: [colors.accent],
    tintColor: colors.textSecondary,
    onRefresh: async () => {
      setIsRefreshing(true);
      await queryClient.refetchQueries({ type: 'active' }, { cancelRefetch: false });
      setIsRefreshing(false);
    },
  };
}
