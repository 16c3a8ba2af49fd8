import { type ReactElement, useState } from 'react';

import { ListRow } from '../../components/list-row';
import { SOUND_NAMES } from '../../domain/alarms/sounds';
import { useSettings, useUpdateSettings } from '../../hooks/use-settings';
import { SoundPicker } from '../shared/sound-picker';

export function SoundRow(): ReactElement {
  const { soundId } = useSettings();
  const { save } = useUpdateSettings();
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  return (
    <>
      <ListRow
        icon="music"
        title="Alarm sound"
        value={SOUND_NAMES[soundId]}
        onPress={() => setIsPickerVisible(true)}
      />
      {isPickerVisible && (
        <SoundPicker
          soundId={soundId}
          onSelect={(soundId) => save({ soundId })}
          onClose={() => setIsPickerVisible(false)}
        />
      )}
    </>
  );
}
