import type { ReactElement } from 'react';

import { Button } from '../../components/button';
import { ListRow } from '../../components/list-row';
import { RowGroup } from '../../components/row-group';
import { Sheet } from '../../components/sheet';
import { Text } from '../../components/text';
import { SOUND_IDS, SOUND_NAMES, type SoundId } from '../../domain/alarms/sounds';
import { useSettings } from '../../hooks/use-settings';
import { useSoundPreview } from '../../hooks/use-sound-preview';

const SOUND_DESCRIPTIONS: Record<SoundId, string> = {
  sunrise: 'Warm, rising piano',
  chimes: 'Bright, falling bells',
  marimba: 'A lively wooden tune',
  beacon: 'Insistent, for heavy sleepers',
};

interface SoundPickerProps {
  /** Null selects "Default". */
  soundId: SoundId | null;
  onSelect: (soundId: SoundId) => void;
  /** Adds the option "Default", which follows the sound in Settings. */
  onSelectDefault?: () => void;
  onClose: () => void;
}

/** A sheet, visible while mounted. Choosing a sound plays it, and choosing it again stops it. */
export function SoundPicker({
  soundId,
  onSelect,
  onSelectDefault,
  onClose,
}: SoundPickerProps): ReactElement {
  const defaultSoundId = useSettings().soundId;
  const { isPlaying, startPreview, stopPreview } = useSoundPreview();

  function selectOption(option: SoundId | null): void {
    if (option === soundId && isPlaying) stopPreview();
    else startPreview(option ?? defaultSoundId);

    if (option === null) onSelectDefault?.();
    else onSelect(option);
  }

  return (
    <Sheet
      isVisible
      title="Alarm sound"
      onClose={onClose}
      hasCloseButton={false}
      footer={<Button label="Done" onPress={onClose} />}
    >
      <Text color="secondary">Tap a sound to hear it, at your media volume.</Text>
      <RowGroup role="radiogroup" aria-label="Alarm sound">
        {(onSelectDefault ? [null, ...SOUND_IDS] : SOUND_IDS).map((option) => (
          <ListRow
            key={option ?? 'default'}
            title={option ? SOUND_NAMES[option] : 'Default'}
            subtitle={
              option ? SOUND_DESCRIPTIONS[option] : `${SOUND_NAMES[defaultSoundId]}, from Settings`
            }
            icon={option === soundId && isPlaying ? 'volume-2' : 'play'}
            iconColor={option === soundId ? 'nap' : 'tertiary'}
            isChecked={option === soundId}
            onPress={() => selectOption(option)}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
