import BottomSheet, {
  BottomSheetScrollView,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import { Portal } from '@gorhom/portal';
import { use, useEffect, useId, useRef, type PropsWithChildren, type ReactNode } from 'react';
import { BackHandler, Keyboard, StyleSheet, View } from 'react-native';
import Animated, { FadeIn, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Text } from '../content/Text';
import { Touchable } from '../controls/Touchable';
import { useColor } from '../theme/colors';
import { InSheetContext, OpenSheetsContext, SetOpenSheetsContext } from './sheetContext';

export type SheetProps = PropsWithChildren<{
  title: string;
  text?: string;
  closeLabel: string;
  /** Says whether `onClose` would only ask a question, so that the sheet rises again after a swipe. */
  asksFirst?: () => boolean;
  onClose: () => void;
}>;

const FADE_MS = 140;

function Background({ style }: BottomSheetBackgroundProps): ReactNode {
  return <View className="pointer-events-none rounded-t-hero bg-card" style={style} />;
}

type PanelProps = SheetProps & { isCovered: boolean };

function Panel({
  title,
  text,
  closeLabel,
  asksFirst,
  isCovered,
  onClose,
  children,
}: PanelProps): ReactNode {
  const sheet = useRef<BottomSheet>(null);
  const { top, bottom } = useSafeAreaInsets();
  const handleStyle = { width: 40, backgroundColor: useColor('outline') };

  // While the keyboard is up, a tap outside is meant for it.
  const pressOutside = (): void => (Keyboard.isVisible() ? Keyboard.dismiss() : onClose());

  function swipeAway(): void {
    if (asksFirst?.()) sheet.current?.expand();
    onClose();
  }

  return (
    <Animated.View
      entering={FadeIn.duration(FADE_MS)}
      exiting={FadeOut.duration(FADE_MS)}
      style={StyleSheet.absoluteFill}
      aria-hidden={isCovered}
      onAccessibilityEscape={onClose}
    >
      <Touchable
        role="button"
        aria-label={closeLabel}
        onPress={pressOutside}
        className="flex-1 bg-scrim"
      />
      <BottomSheet
        ref={sheet}
        accessible={false}
        enablePanDownToClose
        keyboardBlurBehavior="restore"
        topInset={top + 12}
        backgroundComponent={Background}
        handleIndicatorStyle={handleStyle}
        onClose={swipeAway}
      >
        <BottomSheetScrollView keyboardShouldPersistTaps="handled">
          <View className="gap-3 px-gutter" style={{ paddingBottom: bottom + 12 }}>
            <Text role="heading" variant="heading">
              {title}
            </Text>
            {text !== undefined && <Text tone="quiet">{text}</Text>}
            <InSheetContext value>{children}</InSheetContext>
          </View>
        </BottomSheetScrollView>
      </BottomSheet>
    </Animated.View>
  );
}

/**
 * A bottom sheet, open for as long as it is mounted. One that opens later lies on top.
 *
 * Its children are drawn under the `SheetHost`, one render late. So they see only the contexts
 * above the host, and the state of a text input belongs in a component inside the sheet.
 */
export function Sheet({ onClose, ...panel }: SheetProps): ReactNode {
  const id = useId();
  const openIds = use(OpenSheetsContext);
  const setOpenIds = use(SetOpenSheetsContext);
  const isCovered = openIds.slice(0, -1).includes(id);

  useEffect(() => {
    Keyboard.dismiss();
    setOpenIds?.(ids => [...ids, id]);
    return () => setOpenIds?.(ids => ids.filter(other => other !== id));
  }, [id, setOpenIds]);

  useEffect(() => {
    if (isCovered) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onClose();
      return true;
    });
    return () => subscription.remove();
  }, [isCovered, onClose]);

  return (
    <Portal>
      <Panel {...panel} isCovered={isCovered} onClose={onClose} />
    </Portal>
  );
}
