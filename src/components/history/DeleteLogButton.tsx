import { type ReactNode, useState } from 'react';
import { Keyboard } from 'react-native';

import { Button } from '@/components/common/Button';
import { IconButton } from '@/components/common/IconButton';
import { Notice } from '@/components/common/Notice';
import { Sheet } from '@/components/common/Sheet';
import { useTranslation } from '@/context/LocaleProvider';
import { useDeleteSessionLog } from '@/hooks/useSessionLogs';

interface DeleteLogButtonProps {
  logId: string;
  onDeleted: () => void;
}

/** Deletes the log after a confirmation. */
export function DeleteLogButton({ logId, onDeleted }: DeleteLogButtonProps): ReactNode {
  const { t } = useTranslation();
  const deletion = useDeleteSessionLog();
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  function openSheet(): void {
    Keyboard.dismiss();
    deletion.reset();
    setIsSheetVisible(true);
  }

  function closeSheet(): void {
    setIsSheetVisible(false);
  }

  function deleteLog(): void {
    deletion.mutate(logId, {
      onSuccess: () => {
        closeSheet();
        onDeleted();
      },
    });
  }

  return (
    <>
      <IconButton
        icon="trash-outline"
        color="rose"
        label={t('profile.log.delete')}
        onPress={openSheet}
      />
      <Sheet
        isVisible={isSheetVisible}
        icon="trash-outline"
        tone="rose"
        title={t('profile.log.deleteTitle')}
        message={t('profile.log.deleteMessage')}
        onClose={closeSheet}
      >
        {deletion.isError && <Notice tone="rose" message={t('profile.log.deleteFailed')} />}
        <Button
          preset="destructive"
          label={t('profile.log.deleteConfirm')}
          isLoading={deletion.isPending}
          onPress={deleteLog}
        />
        <Button preset="plain" label={t('common.cancel')} onPress={closeSheet} />
      </Sheet>
    </>
  );
}
