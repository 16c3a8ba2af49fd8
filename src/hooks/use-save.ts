import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';

import { showErrorToast } from './show-toast';

interface SaveOptions<Input, Result> {
  onSuccess?: (result: Result, input: Input) => void;
}

export interface Save<Input> {
  /** Resolves to whether `input` was saved, and never rejects. */
  save: (input: Input) => Promise<boolean>;
  isSaving: boolean;
}

/** A mutation that shows "Couldn't save" when it fails, and ignores calls while one is pending. */
export function useSave<Input = void, Result = unknown>(
  write: (input: Input) => Promise<Result>,
  { onSuccess }: SaveOptions<Input, Result> = {},
): Save<Input> {
  // `isPending` changes only at the next render, which a second tap can precede.
  const isPendingRef = useRef(false);
  const { mutateAsync, isPending } = useMutation({
    mutationFn: (input: Input) => write(input),
    onSuccess: (result, input) => onSuccess?.(result, input),
    onError: () => showErrorToast(),
  });

  async function save(input: Input): Promise<boolean> {
    if (isPendingRef.current) return false;
    isPendingRef.current = true;
    const isSaved = await mutateAsync(input).then(
      () => true,
      () => false,
    );
    isPendingRef.current = false;
    return isSaved;
  }

  return { save, isSaving: isPending };
}
