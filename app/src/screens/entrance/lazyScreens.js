import { createElement } from 'react';
import { NotLoaded } from '../../components/ui/NotLoaded';
import { Screen } from '../../components/ui/Screen';
import { Waiting } from '../../components/ui/States';
import { lazyModuleHook } from '../../hooks/lazyModuleHook';

/** Makes `(pick) => screen` for the screens of a module that is loaded when the first is opened. */
export function lazyScreens(load) {
  const useScreens = lazyModuleHook(load);

  return (pick) =>
    function LazyScreen(props) {
      const screens = useScreens();
      const { failed, retry } = useScreens.useFailure();
      if (screens) return createElement(pick(screens), props);
      return <Screen>{failed ? <NotLoaded onRetry={retry} /> : <Waiting />}</Screen>;
    };
}
