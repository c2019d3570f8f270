import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { stepNeeded } from './readDraft';
import { STEPS, useOpenStep } from './useOpenStep';

/** Leads from a step that was opened too soon, by a link or the browser's buttons, to the one due. */
export function useStepGuard(step, draft) {
  const openStep = useOpenStep();
  const arrived = useIsFocused() && draft.route !== null;

  const check = useEffectEvent(() => {
    const needed = stepNeeded(draft, draft.route, Date.now());
    if (STEPS.indexOf(needed) < STEPS.indexOf(step)) openStep(needed);
  });
  useEffect(() => {
    if (arrived) check();
  }, [arrived]);
}
