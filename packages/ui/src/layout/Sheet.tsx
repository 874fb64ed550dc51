import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { Portal } from '@gorhom/portal';
import { use, useEffect, type PropsWithChildren, type ReactNode } from 'react';
import { BackHandler, Keyboard, StyleSheet, View } from 'react-native';
import Animated, { FadeIn, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useResolveClassNames } from 'uniwind';
import { Text } from '../content/Text';
import { Touchable } from '../controls/Touchable';
import { CountSheetContext, InSheetContext } from './sheetContext';

export type SheetProps = PropsWithChildren<{
  title: string;
  text?: string;
  closeLabel: string;
  onClose: () => void;
}>;

const FADE_MS = 140;

function Panel({ title, text, closeLabel, onClose, children }: SheetProps): ReactNode {
  const { top, bottom } = useSafeAreaInsets();
  const backgroundStyle = useResolveClassNames('rounded-hero rounded-b-none bg-card');
  const handleStyle = useResolveClassNames('w-10 bg-outline');

  // A tap outside a form is meant for the keyboard, and must not throw away what was typed.
  const pressOutside = (): void => (Keyboard.isVisible() ? Keyboard.dismiss() : onClose());

  return (
    <Animated.View
      entering={FadeIn.duration(FADE_MS)}
      exiting={FadeOut.duration(FADE_MS)}
      style={StyleSheet.absoluteFill}
      onAccessibilityEscape={onClose}
    >
      <Touchable
        role="button"
        aria-label={closeLabel}
        onPress={pressOutside}
        className="flex-1 bg-scrim"
      />
      <BottomSheet
        accessible={false}
        enablePanDownToClose
        keyboardBlurBehavior="restore"
        topInset={top + 12}
        backgroundStyle={backgroundStyle}
        handleIndicatorStyle={handleStyle}
        onClose={onClose}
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
 * A bottom sheet, open for as long as it is mounted.
 *
 * Its children are drawn under the `SheetHost`, one render late. So they see only the contexts
 * above the host, and the state of a text input belongs in a component inside the sheet.
 */
export function Sheet({ onClose, ...panel }: SheetProps): ReactNode {
  const count = use(CountSheetContext);

  useEffect(() => {
    Keyboard.dismiss();
    count?.(1);
    return () => count?.(-1);
  }, [count]);

  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onClose();
      return true;
    });
    return () => subscription.remove();
  }, [onClose]);

  return (
    <Portal>
      <Panel {...panel} onClose={onClose} />
    </Portal>
  );
}
