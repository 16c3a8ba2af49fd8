import { Fragment, type ReactElement, useEffect } from 'react';

import { Button } from '../../components/button';
import { Card, Divider } from '../../components/card';
import { ListRow } from '../../components/list-row';
import { Sheet } from '../../components/sheet';
import { SOUND_IDS, SOUND_NAMES, type SoundId } from '../../domain/alarms/sounds';
import { useServices } from '../../hooks/use-services';

const SOUND_DESCRIPTIONS: Record<SoundId, string> = {
  sunrise: 'Warm, rising keys',
  chimes: 'Bright, unhurried bells',
  marimba: 'A light, lively tune',
  beacon: 'Insistent, for heavy sleepers',
};

interface SoundSheetProps {
  selectedSoundId: SoundId;
  onSelect: (soundId: SoundId) => unknown;
  onClose: () => void;
}

/** Lists the alarm sounds, and previews the one that is tapped until the sheet is unmounted. */
export function SoundSheet({ selectedSoundId, onSelect, onClose }: SoundSheetProps): ReactElement {
  const { sound } = useServices();
  useEffect(() => () => sound.stopPreview(), [sound]);

  return (
    <Sheet
      isVisible
      title="Alarm sound"
      onClose={onClose}
      footer={<Button label="Done" onPress={onClose} />}
    >
      <Card isList role="radiogroup" aria-label="Alarm sound">
        {SOUND_IDS.map((soundId, index) => (
          <Fragment key={soundId}>
            {index > 0 && <Divider />}
            <ListRow
              icon="play"
              iconColor={soundId === selectedSoundId ? 'nap' : 'tertiary'}
              title={SOUND_NAMES[soundId]}
              subtitle={SOUND_DESCRIPTIONS[soundId]}
              isChecked={soundId === selectedSoundId}
              onPress={() => {
                sound.startPreview(soundId);
                return onSelect(soundId);
              }}
            />
          </Fragment>
        ))}
      </Card>
    </Sheet>
  );
}
