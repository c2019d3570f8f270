import { NotLoaded } from '../components/ui/NotLoaded';
import { Screen } from '../components/ui/Screen';
import { Waiting } from '../components/ui/States';
import { lazyModuleHook } from '../hooks/lazyModuleHook';

/** One download for all of them: Expo would put whatever two downloads share into the first. */
export const useLaterScreens = lazyModuleHook(() => import('./index'));

function Unready() {
  const { failed, retry } = useLaterScreens.useFailure();
  return <Screen>{failed ? <NotLoaded onRetry={retry} /> : <Waiting />}</Screen>;
}

/** Stands for a component that index.js exports, and draws nothing until that has loaded. */
export const laterPart = (name, Meanwhile = () => null) =>
  function Later(props) {
    const Loaded = useLaterScreens()?.[name];
    return Loaded ? <Loaded {...props} /> : <Meanwhile />;
  };

export const laterScreen = (name) => laterPart(name, Unready);
