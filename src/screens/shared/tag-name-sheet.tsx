import { type ReactElement, type ReactNode, useState } from 'react';

import { Button } from '../../components/button';
import { Sheet } from '../../components/sheet';
import { TextField } from '../../components/text-field';
import { useIsKeyboardVisible } from '../../components/use-is-keyboard-visible';
import { getValidationError } from '../../domain/get-validation-error';
import { normalizeTagName, tagNameSchema } from '../../domain/tags/tag';
import type { Accent } from '../../theme';
import { DiscardSheet } from './discard-sheet';

interface TagNameSheetProps {
  title: string;
  initialName?: string;
  placeholder?: string;
  shouldFocus?: boolean;
  accent?: Accent;
  submitLabel: string;
  /** Receives a valid, normalized name. */
  onSubmit: (name: string) => unknown;
  /** If given, the sheet offers "Done" while the field is empty. */
  onDone?: () => void;
  onClose: () => void;
  /** Renders below the field, given the text typed so far. */
  renderContent?: (text: string, clearText: () => void) => ReactNode;
  /** Hidden while the keyboard is open, which leaves a small screen room for the field. */
  secondaryAction?: ReactNode;
}

/** A sheet with a validated tag name field. It asks before it discards typed text. */
export function TagNameSheet({
  title,
  initialName = '',
  placeholder = 'Such as coffee',
  shouldFocus = true,
  accent = 'nap',
  submitLabel,
  onSubmit,
  onDone,
  onClose,
  renderContent,
  secondaryAction,
}: TagNameSheetProps): ReactElement {
  const isKeyboardVisible = useIsKeyboardVisible();
  const [text, setText] = useState(initialName);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const name = normalizeTagName(text);
  const error = getValidationError(tagNameSchema, name);
  const isUnsaved = name !== '' && name !== initialName;
  const action =
    onDone && name === ''
      ? { label: 'Done', onPress: onDone }
      : { label: submitLabel, onPress: submitName };

  function submitName(): unknown {
    setHasSubmitted(true);
    return error ? undefined : onSubmit(name);
  }

  return (
    <>
      <Sheet
        isVisible
        title={title}
        onClose={isUnsaved ? () => setIsConfirmingDiscard(true) : onClose}
        footer={
          <>
            <Button {...action} variant={accent === 'night' ? 'night' : 'primary'} />
            {!isKeyboardVisible && secondaryAction}
          </>
        }
      >
        <TextField
          label="Tag name"
          value={text}
          onChangeText={setText}
          error={name !== '' || hasSubmitted ? error : null}
          placeholder={placeholder}
          autoFocus={shouldFocus}
          autoCapitalize="none"
          returnKeyType="done"
          onSubmitEditing={action.onPress}
        />
        {renderContent?.(text, () => setText(''))}
      </Sheet>
      <DiscardSheet
        isVisible={isConfirmingDiscard}
        title="Discard this name?"
        onDiscard={onClose}
        onCancel={() => setIsConfirmingDiscard(false)}
      />
    </>
  );
}
