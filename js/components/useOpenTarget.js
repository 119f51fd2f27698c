import {useCallback} from 'react';
import {StackActions, useNavigation} from '@react-navigation/native';
import {parseTargetId} from '../database/targetIds';

const ROUTE_NAMES = {item: 'Item', calculator: 'Calculator', code: 'Code'};

/** Returns openTarget(targetId, extraParams?), which pushes the screen of a content item, calculator or code. */
export function useOpenTarget() {
  const navigation = useNavigation();
  return useCallback(
    (targetId, extraParams) => {
      const {type, ...params} = parseTargetId(targetId);
      navigation.dispatch(StackActions.push(ROUTE_NAMES[type], {...params, ...extraParams}));
    },
    [navigation],
  );
}
