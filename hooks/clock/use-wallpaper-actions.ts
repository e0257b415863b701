import { useConfirmation } from '@/components/ui/ConfirmationProvider';
import { displayToast } from '@/components/ui/toast';
import { useServices } from '@/context/ServicesContext';
import { reportFailure, useDataMutation } from '@/hooks/use-data-mutation';
import { addWallpaper, deleteWallpaper, type Wallpaper } from '@/services/use-cases/wallpapers';

type WallpaperActions = {
  isAdding: boolean;
  startAdding: () => void;
  confirmDeletion: (wallpaper: Wallpaper) => Promise<void>;
};

export function useWallpaperActions(): WallpaperActions {
  const { links } = useServices();
  const requestConfirmation = useConfirmation();

  function openSettings(): void {
    links.openSettings().catch((error: unknown) => reportFailure(error, 'Couldn’t open Settings.'));
  }

  const addition = useDataMutation(addWallpaper, {
    failureMessage: 'Couldn’t save the wallpaper.',
    onSuccess: (status) => {
      if (status !== 'denied') return;
      displayToast({
        message: 'Allow photo access to add a wallpaper.',
        action: { label: 'Settings', onPress: openSettings },
      });
    },
  });
  const deletion = useDataMutation(deleteWallpaper, {
    failureMessage: 'Couldn’t delete the wallpaper.',
  });

  async function confirmDeletion(wallpaper: Wallpaper): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: 'Delete this wallpaper?',
      message: 'It’s removed from Switchback. The photo stays in your library.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) deletion.mutate(wallpaper);
  }

  return { isAdding: addition.isPending, startAdding: () => addition.mutate(), confirmDeletion };
}
