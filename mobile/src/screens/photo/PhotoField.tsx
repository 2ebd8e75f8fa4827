import type { CvSnapshot } from '@jobfinch/core/api';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '../../components/Avatar';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { Card } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { IconTile } from '../../components/IconTile';
import { ProgressBar } from '../../components/ProgressBar';
import { Text } from '../../components/Text';
import { showToast } from '../../components/toast';
import { PHOTO_ERROR_MESSAGES, useRemovePhoto, useUploadPhoto } from '../../data/photos';
import { requireConnection } from '../../data/useWriteMutation';
import { useImageSource } from '../../hooks/useImageSource';
import { useServices, type PhotoSource } from '../../services';
import { spacing } from '../../theme';

const PHOTO_SIZE = 64;

const PERMISSION_EXPLANATIONS: Record<PhotoSource, string> = {
  camera: 'To take a photo, allow Jobfinch to use your camera.',
  gallery: 'To choose a photo, allow Jobfinch to see your photos.',
};

function showPhotoError(message: string): void {
  showToast({ tone: 'error', title: 'Couldn’t use that photo', message });
}

/** Shows the CV's photo, and uploads or removes it at once, independently of any form around it. */
export function PhotoField({ cv }: { cv: Pick<CvSnapshot, 'fullName' | 'photoUrl'> }): ReactElement {
  const { pickPhoto, confirmAction, openSettings } = useServices();
  const upload = useUploadPhoto();
  const removal = useRemovePhoto();
  const storedSource = useImageSource(cv.photoUrl);
  const [isPicking, setIsPicking] = useState(false);
  const [deniedSource, setDeniedSource] = useState<PhotoSource | null>(null);
  const imageSource = upload.isPending ? { uri: upload.variables?.uri } : storedSource;
  const isBusy = isPicking || upload.isPending || removal.isPending;
  const idleTitle = cv.photoUrl ? 'Your photo' : 'Add a photo';

  async function changePhoto(source: PhotoSource): Promise<void> {
    if (!requireConnection('change your photo')) return;
    setIsPicking(true);
    try {
      const result = await pickPhoto(source);
      setDeniedSource(result.status === 'permissionDenied' ? source : null);
      if (result.status === 'tooLarge') showPhotoError(PHOTO_ERROR_MESSAGES.image_too_large);
      if (result.status === 'picked') upload.mutate(result.file);
    } catch {
      showPhotoError(PHOTO_ERROR_MESSAGES.corrupt_image);
    } finally {
      setIsPicking(false);
    }
  }

  async function removePhoto(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: 'Remove your photo?',
      message: 'Applications you’ve already sent keep it.',
      confirmLabel: 'Remove',
      isDestructive: true,
    });
    if (isConfirmed) removal.mutate();
  }

  return (
    <Card>
      <View style={styles.summary}>
        {imageSource ? (
          <Avatar name={cv.fullName} source={imageSource} size={PHOTO_SIZE} shape="circle" />
        ) : (
          <IconTile icon="person" size={PHOTO_SIZE} />
        )}
        <View style={styles.text}>
          <Text variant="cardTitle">{upload.isPending ? 'Uploading…' : idleTitle}</Text>
          {upload.isPending ? (
            <ProgressBar percent={upload.percent} label="Photo upload" />
          ) : (
            <Text variant="caption" color="muted">
              Only employers you apply to can see it.
            </Text>
          )}
        </View>
        {!!cv.photoUrl && (
          <IconButton
            icon="trash-outline"
            label="Remove photo"
            color="red"
            isDisabled={isBusy}
            onPress={removePhoto}
            style={styles.remove}
          />
        )}
      </View>
      {deniedSource && (
        <Banner
          tone="amber"
          icon="lock-closed-outline"
          message={PERMISSION_EXPLANATIONS[deniedSource]}
          action={{ label: 'Settings', onPress: openSettings }}
        />
      )}
      <ButtonRow isEven>
        <Button
          variant="tonal"
          size="small"
          icon="camera-outline"
          label="Camera"
          isDisabled={isBusy}
          onPress={() => changePhoto('camera')}
        />
        <Button
          variant="tonal"
          size="small"
          icon="images-outline"
          label="Gallery"
          isDisabled={isBusy}
          onPress={() => changePhoto('gallery')}
        />
      </ButtonRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.gap },
  text: { flex: 1, gap: spacing.xs },
  remove: { marginHorizontal: -10 },
});
