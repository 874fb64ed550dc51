import type { PropsWithChildren, ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

type ScreenProps = PropsWithChildren<{
  header?: ReactNode;
  /** Stays under the thumb, and above the keyboard. */
  footer?: ReactNode;
  /** A tab bar keeps its screen clear of the home bar itself. */
  isTab?: boolean;
  /** For content that scrolls itself, such as a virtualized list. */
  hasOwnScroll?: boolean;
}>;

export function Screen({ header, footer, isTab, hasOwnScroll, children }: ScreenProps): ReactNode {
  const { top, bottom } = useSafeAreaInsets();
  return (
    <View className="flex-1 bg-page" style={{ paddingTop: top, paddingBottom: isTab ? 0 : bottom }}>
      <KeyboardAvoidingView behavior="padding" className="flex-1">
        {header}
        {hasOwnScroll ? (
          children
        ) : (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerClassName="grow gap-3 px-gutter pt-3 pb-6"
          >
            {children}
          </ScrollView>
        )}
        {footer && <View className="gap-2 px-gutter pt-2 pb-3">{footer}</View>}
      </KeyboardAvoidingView>
    </View>
  );
}
