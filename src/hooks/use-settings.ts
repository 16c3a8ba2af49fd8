import type { Settings } from '../domain/settings/settings';
import { useRuntimeState } from './use-runtime-state';
import { type Save, useSave } from './use-save';
import { useServices } from './use-services';

export function useSettings(): Settings {
  return useRuntimeState((state) => state.settings);
}

export function useUpdateSettings(): Save<Partial<Settings>> {
  return useSave(useServices().settings.update);
}
