import { type ReactElement, useState } from 'react';

import { ConfirmSheet } from '../../components/confirm-sheet';
import { ListRow } from '../../components/list-row';
import { showToast } from '../../hooks/show-toast';
import { useSave } from '../../hooks/use-save';
import { useServices } from '../../hooks/use-services';

export function DeleteAllRow(): ReactElement {
  const { bulkWrites } = useServices();
  const [isConfirming, setIsConfirming] = useState(false);
  const { save: deleteAllData, isSaving } = useSave(bulkWrites.deleteAllData, {
    onSuccess() {
      setIsConfirming(false);
      showToast('All data deleted');
    },
  });
  return (
    <>
      <ListRow
        icon="trash-2"
        iconColor="negative"
        title="Delete all data"
        titleColor="negative"
        trailing={null}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isVisible={isConfirming}
        title="Delete all data?"
        message="Every session, tag, alarm and setting will be erased from this phone. Only a backup that you exported can bring them back."
        confirmLabel="Delete all"
        isLoading={isSaving}
        onConfirm={() => deleteAllData()}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
