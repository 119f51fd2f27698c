import {useState} from 'react';
import {RefreshControl} from 'react-native';
import {useTheme} from '../theme';

/** Returns the `refreshControl` of a list. It spins only after a pull, until refresh() settles. */
export function useRefreshControl(refresh) {
  const {colors} = useTheme();
  const [isRefreshing, setIsRefreshing] = useState(false);

  function startRefresh() {
    setIsRefreshing(true);
    refresh().finally(() => setIsRefreshing(false));
  }

  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={startRefresh}
      tintColor={colors.primary}
      colors={[colors.primary]}
      progressBackgroundColor={colors.surface}
    />
  );
}
