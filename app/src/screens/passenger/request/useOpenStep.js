import { CommonActions, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

export const STEPS = ['RouteStep', 'DetailsStep', 'RecipientsStep'];

/** A copy comes with its route. */
export const firstStepFor = ({ copyOf }) => (copyOf ? 'DetailsStep' : 'RouteStep');

/** Gives a function that shows a step from anywhere, and leaves no later step under it. */
export function useOpenStep() {
  const navigation = useNavigation();
  return useCallback(
    (step) => {
      const stack = navigation.getParent() ?? navigation;
      const state = stack.getState();
      const before = state.routes.filter(({ name }) => STEPS.indexOf(name) < STEPS.indexOf(step));
      const routes = [...before, state.routes.find(({ name }) => name === step) ?? { name: step }];
      stack.dispatch(CommonActions.reset({ ...state, routes, index: routes.length - 1 }));
    },
    [navigation],
  );
}
