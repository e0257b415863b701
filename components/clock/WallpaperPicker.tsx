import Ban from 'lucide-react-native/icons/ban';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { Image, StyleSheet, View } from 'react-native';

import { ActionButton } from '@/components/ui/ActionButton';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { PickerTile, TILE_HEIGHT, TILE_INSET } from '@/components/ui/PickerTile';
import { useWallpaperActions } from '@/hooks/clock/use-wallpaper-actions';
import type { Wallpaper } from '@/services/use-cases/wallpapers';

type Props = {
  wallpapers: Wallpaper[];
  selectedWallpaper: Wallpaper | undefined;
  onSelect: (wallpaperId: string | null) => void;
};

export function WallpaperPicker({ wallpapers, selectedWallpaper, onSelect }: Props): ReactNode {
  const { isAdding, startAdding, confirmDeletion } = useWallpaperActions();
  return (
    <View style={styles.grid}>
      <PickerTile
        label="No wallpaper"
        isSelected={!selectedWallpaper}
        onPress={() => onSelect(null)}
        style={styles.tile}
      >
        <Icon icon={Ban} color="textSecondary" />
      </PickerTile>
      {wallpapers.map(({ id, uri }, index) => (
        <PickerTile
          key={id}
          label={`Wallpaper ${index + 1}`}
          isSelected={id === selectedWallpaper?.id}
          onPress={() => onSelect(id)}
          style={styles.tile}
        >
          <Image
            aria-hidden
            source={{ uri }}
            resizeMethod="resize"
            style={StyleSheet.absoluteFill}
          />
        </PickerTile>
      ))}
      <View style={styles.actions}>
        <ActionButton
          label="Add wallpaper"
          variant="secondary"
          icon={ImagePlus}
          isBusy={isAdding}
          onPress={startAdding}
          style={styles.addButton}
        />
        {selectedWallpaper && (
          <IconButton
            icon={Trash}
            label="Delete wallpaper"
            onPress={() => confirmDeletion(selectedWallpaper)}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -TILE_INSET },
  tile: { width: TILE_HEIGHT },
  actions: {
    flexGrow: 1,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    padding: TILE_INSET,
  },
  addButton: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: TILE_HEIGHT - 2 * TILE_INSET,
    paddingHorizontal: 12,
  },
});
