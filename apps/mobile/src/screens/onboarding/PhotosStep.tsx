import { KYC_IMAGE_KINDS, type KycImageKind } from '@sft/contract';
import { useCameraPermissions } from 'expo-camera';
import { CameraIcon } from 'phosphor-react-native/src/icons/Camera';
import { IdentificationCardIcon } from 'phosphor-react-native/src/icons/IdentificationCard';
import { ImageIcon } from 'phosphor-react-native/src/icons/Image';
import { UserFocusIcon } from 'phosphor-react-native/src/icons/UserFocus';
import { useState } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { useKycImageUri, useUploadKycImage } from '@/api/hooks/kyc';
import { PageTitle } from '@/components/identity';
import { Badge, Banner, Button, FieldError, Icon, Panel, Text } from '@/components/ui';
import { photos } from '@/device/photos';
import { useFailureText, useT } from '@/i18n';
import { CameraScreen } from './CameraScreen';
import { StepScreen } from './StepScreen';
import type { StepProps } from './wizard';

const icons = { idCard: IdentificationCardIcon, selfie: UserFocusIcon };

interface PhotoCardProps {
  kind: KycImageKind;
  uploaded: boolean;
  upload: ReturnType<typeof useUploadKycImage>;
  /** Absent when the camera cannot be used. */
  onCamera?: () => void;
}

function PhotoCard({ kind, uploaded, upload, onCamera }: PhotoCardProps) {
  const t = useT();
  const failureText = useFailureText();
  const uri = useKycImageUri(kind, uploaded);
  const [unreadable, setUnreadable] = useState(false);

  function pick() {
    setUnreadable(false);
    photos.pickFromGallery().then(
      (photo) => photo && upload.mutate(photo),
      () => setUnreadable(true),
    );
  }

  const cameraLabel = t(uploaded ? 'onboarding.retakePhoto' : 'onboarding.takePhoto');
  return (
    <Panel className="gap-item" testID={`photo-${kind}`}>
      <View className="flex-row items-center gap-4">
        <View className="h-24 w-24 items-center justify-center overflow-hidden rounded-field bg-page">
          {uri ? (
            <Image
              source={{ uri }}
              accessibilityLabel={t(`onboarding.${kind}`)}
              resizeMode="contain"
              style={StyleSheet.absoluteFill}
            />
          ) : (
            <Icon icon={icons[kind]} tone="ink-quiet" size={44} weight="light" />
          )}
        </View>
        <View className="flex-1 gap-1">
          <Text variant="row">{t(`onboarding.${kind}`)}</Text>
          <Text variant="note" tone="ink-quiet">
            {t(`onboarding.${kind}Hint`)}
          </Text>
          {uploaded && <Badge tone="gain" label={t('onboarding.photoAdded')} />}
        </View>
      </View>
      <FieldError
        message={unreadable ? t('refusal.not_an_image') : upload.error && failureText(upload.error)}
      />
      <Button
        size="small"
        variant={uploaded ? 'text' : 'primary'}
        icon={onCamera ? CameraIcon : ImageIcon}
        label={onCamera ? cameraLabel : t('onboarding.fromGallery')}
        busy={upload.isPending}
        onPress={onCamera ?? pick}
      />
    </Panel>
  );
}

export function PhotosStep({ wizard }: StepProps) {
  const t = useT();
  const [, requestPermission] = useCameraPermissions({ get: false });
  const [cameraUsable, setCameraUsable] = useState(true);
  const [shooting, setShooting] = useState<KycImageKind>();
  const uploads = { idCard: useUploadKycImage('idCard'), selfie: useUploadKycImage('selfie') };
  const isUploaded = (kind: KycImageKind) => wizard.kyc.uploadedImages.includes(kind);

  function giveUpOnCamera() {
    setShooting(undefined);
    setCameraUsable(false);
  }

  const openCamera = (kind: KycImageKind) =>
    void requestPermission().then(
      ({ granted }) => (granted ? setShooting(kind) : giveUpOnCamera()),
      giveUpOnCamera,
    );

  if (shooting) {
    return (
      <CameraScreen
        kind={shooting}
        onClose={() => setShooting(undefined)}
        onFailure={giveUpOnCamera}
        onPhoto={(photo) => {
          uploads[shooting].mutate(photo);
          setShooting(undefined);
        }}
      />
    );
  }

  const complete = KYC_IMAGE_KINDS.every((kind) => isUploaded(kind) && !uploads[kind].isPending);
  return (
    <StepScreen
      wizard={wizard}
      footer={<Button label={t('ui.continue')} disabled={!complete} onPress={wizard.next} />}
    >
      <PageTitle title={t('onboarding.photosTitle')} hint={t('onboarding.photosHint')} />
      {!cameraUsable && <Banner tone="caution" message={t('onboarding.noCamera')} />}
      {KYC_IMAGE_KINDS.map((kind) => (
        <PhotoCard
          key={kind}
          kind={kind}
          uploaded={isUploaded(kind)}
          upload={uploads[kind]}
          onCamera={cameraUsable ? () => openCamera(kind) : undefined}
        />
      ))}
    </StepScreen>
  );
}
