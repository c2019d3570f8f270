import { CommonActions, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

export const STEPS = ['RouteStep', 'DetailsStep', 'RecipientsStep'];

/** Gives a function that shows a step with exactly the earlier steps under it, from anywhere. */
export function useOpenStep() {
  const navigation = useNavigation();
  return useCallback(
    (step) => {
      const stack = navigation.getParent() ?? navigation;
      const state = stack.getState();
      const steps = STEPS.slice(0, STEPS.indexOf(step) + 1).map(
        (name) => state.routes.find((route) => route.name === name) ?? { name },
      );
      const routes = [...state.routes.filter(({ name }) => !STEPS.includes(name)), ...steps];
      stack.dispatch(CommonActions.reset({ ...state, routes, index: routes.length - 1 }));
    },
    [navigation],
  );
}
