import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import { NavigationContext, NavigationRouteContext } from '@react-navigation/native';
import { durationsMs, radii } from '@sft/tokens';
import { XIcon } from 'phosphor-react-native/src/icons/X';
import { use, useEffect, useRef, useState, type ReactNode } from 'react';
import { Keyboard, useWindowDimensions, View, type Text as NativeText } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { haptics } from '@/device/haptics';
import { screenReader } from '@/device/screen-reader';
import { useT } from '@/i18n';
import { useOnScreen } from '@/shell/use-on-screen';
import { ThemeScope, usePalette, useScheme } from '@/theme';
import { Coverable } from './Coverable';
import { IconButton } from './IconButton';
import { useTopSheet } from './open-sheets';
import { InSheetContext } from './SheetAwareInput';
import { Text } from './Text';
import { useBackPress } from './use-back-key';

export interface SheetProps {
  open: boolean;
  /** The user dragged it down, tapped outside it, or pressed close or back. */
  onClose: () => void;
  title: string;
  footer?: ReactNode;
  children?: ReactNode;
}

const SLIDE = { duration: durationsMs.enter };
const MAX_HEIGHT_SHARE = 0.9;

// The library's own backdrop, background and handle announce themselves in English.
function Backdrop(props: BottomSheetBackdropProps) {
  return (
    <View aria-hidden pointerEvents="box-none" className="absolute inset-0">
      <BottomSheetBackdrop {...props} appearsOnIndex={0} disappearsOnIndex={-1} />
    </View>
  );
}

const Background = ({ style }: BottomSheetBackgroundProps) => <View style={style} />;

const Grip = () => <View className="mt-2.5 h-1 w-9 self-center rounded-pill bg-edge/50" />;

/** Its content is drawn above the navigator: of the screen's contexts, only theme and route reach it. */
export function Sheet(props: SheetProps) {
  const open = useOnScreen() && props.open;
  const [showing, setShowing] = useState(open);
  if (open && !showing) setShowing(true);
  if (!showing) return null;
  return <PresentedSheet {...props} open={open} onGone={() => setShowing(false)} />;
}

function PresentedSheet(props: SheetProps & { onGone: () => void }) {
  const { open, onClose, onGone, title, footer, children } = props;
  const t = useT();
  const modal = useRef<BottomSheetModal>(null);
  const heading = useRef<NativeText>(null);
  const closedByOwner = useRef(false);
  const navigation = use(NavigationContext);
  const route = use(NavigationRouteContext);
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const onTop = useTopSheet(open);

  useBackPress(onTop, () => {
    onClose();
    return true;
  });

  useEffect(() => {
    haptics.tap();
    Keyboard.dismiss();
    modal.current?.present();
  }, []);

  useEffect(() => {
    if (open) return;
    closedByOwner.current = true;
    const dismiss = () => modal.current?.dismiss();
    dismiss();
    // A sheet that closed before it saw itself open stays mounted, unseen, until it is told again.
    const reminder = setInterval(dismiss, 2 * SLIDE.duration);
    return () => clearInterval(reminder);
  }, [open]);

  return (
    <BottomSheetModal
      ref={modal}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      stackBehavior="push"
      animationConfigs={SLIDE}
      topInset={insets.top}
      maxDynamicContentSize={height * MAX_HEIGHT_SHARE}
      keyboardBlurBehavior="restore"
      backdropComponent={Backdrop}
      backgroundComponent={Background}
      backgroundStyle={{
        backgroundColor: usePalette().raised,
        borderTopLeftRadius: radii.sheet,
        borderTopRightRadius: radii.sheet,
      }}
      handleComponent={Grip}
      onChange={(index) => index === 0 && heading.current && screenReader.moveTo(heading.current)}
      onDismiss={() => {
        if (!closedByOwner.current) onClose();
        onGone();
      }}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <ThemeScope scheme={useScheme()} className="px-5 pt-2">
          <InSheetContext value>
            <Coverable
              covered={open && !onTop}
              role="dialog"
              aria-modal
              aria-label={title}
              onAccessibilityEscape={onClose}
              className="gap-4"
              style={{ paddingBottom: insets.bottom + 20 }}
            >
              <View className="flex-row items-center gap-item">
                <Text ref={heading} variant="sheet-title" className="flex-1">
                  {title}
                </Text>
                <IconButton icon={XIcon} label={t('ui.close')} onPress={onClose} />
              </View>
              <NavigationContext value={navigation}>
                <NavigationRouteContext value={route}>
                  {children}
                  {footer ? <View className="gap-2 pt-2">{footer}</View> : null}
                </NavigationRouteContext>
              </NavigationContext>
            </Coverable>
          </InSheetContext>
        </ThemeScope>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}
