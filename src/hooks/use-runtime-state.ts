import { useSelector } from '@xstate/react';

import type { RuntimeState } from '../services/runtime/runtime-state';
import { useServices } from './use-services';

/**
 * The part of the runtime's state that `select` returns, which must be a primitive or an object
 * held by the state. The component renders only when that value changes.
 */
export function useRuntimeState<Value>(select: (state: RuntimeState) => Value): Value {
  const { runtime } = useServices();
  return useSelector(runtime.stateActor, ({ context }) => select(context));
}
