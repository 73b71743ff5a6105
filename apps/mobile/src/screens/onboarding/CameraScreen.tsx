import type { KycImageKind } from '@sft/contract';
import { clsx } from 'clsx';
import { CameraView } from 'expo-camera';
import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Banner, Button, Header, Screen, Text, useBackKey } from '@/components/ui';
import type { Photo } from '@/device/interfaces';
import { photos } from '@/device/photos';
import { useT } from '@/i18n';

interface CameraScreenProps {
  kind: KycImageKind;
  onPhoto: (photo: Photo) => void;
  onFailure: () => void;
  onClose: () => void;
}

const guides = {
  idCard: 'aspect-[1.586] w-[88%] rounded-panel',
  selfie: 'aspect-[0.78] w-[68%] rounded-pill',
};

export function CameraScreen({ kind, onPhoto, onFailure, onClose }: CameraScreenProps) {
  const t = useT();
  const camera = useRef<CameraView>(null);
  const [ready, setReady] = useState(false);
  const [busy, setBusy] = useState(false);
  const [missed, setMissed] = useState(false);
  useBackKey(true, onClose);

  function capture() {
    setBusy(true);
    camera.current
      ?.takePictureAsync()
      .then(({ uri }) => photos.shrink(uri))
      .then(onPhoto, () => {
        // A camera that has only just started may have no frame yet.
        setBusy(false);
        setMissed(true);
      });
  }

  return (
    <Screen
      dark
      scroll={false}
      header={<Header leading="close" title={t(`onboarding.${kind}`)} onBack={onClose} />}
      footer={
        <>
          {missed && (
            <Banner
              tone="caution"
              message={t('onboarding.shotMissed')}
              action={{ label: t('onboarding.fromGallery'), onPress: onFailure }}
            />
          )}
          <Text tone="ink-soft" className="py-2 text-center">
            {t(`onboarding.${kind}Hint`)}
          </Text>
          <Button label={t('onboarding.shutter')} disabled={!ready} busy={busy} onPress={capture} />
        </>
      }
    >
      <View className="flex-1 items-center justify-center overflow-hidden">
        <CameraView
          ref={camera}
          style={StyleSheet.absoluteFill}
          facing={kind === 'selfie' ? 'front' : 'back'}
          onCameraReady={() => setReady(true)}
          onMountError={onFailure}
        />
        <View aria-hidden className={clsx('border-2 border-white', guides[kind])} />
      </View>
    </Screen>
  );
}
