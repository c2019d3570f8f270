import { NotLoaded } from '../../components/ui/NotLoaded';
import { Screen } from '../../components/ui/Screen';
import { Waiting } from '../../components/ui/States';
import { lazyModuleHook } from '../../hooks/lazyModuleHook';

/** Makes `(name) => screen` for the screens of a module that is loaded when the first is opened. */
export function lazyScreens(load) {
  const useScreens = lazyModuleHook(load);

  return (name) =>
    function LazyScreen(props) {
      const Loaded = useScreens()?.[name];
      const { failed, retry } = useScreens.useFailure();
      if (Loaded) return <Loaded {...props} />;
      return <Screen>{failed ? <NotLoaded onRetry={retry} /> : <Waiting />}</Screen>;
    };
}
