import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import type { ReactNode } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { withUniwind } from 'uniwind';
import { useIsInSheet } from '../layout/sheetContext';
import { useColor } from '../theme/colors';

const SheetTextInput = withUniwind(BottomSheetTextInput);

/** A bare input. A sheet rises above the keyboard only for the input of its own library. */
export function Input(props: TextInputProps): ReactNode {
  const Component = useIsInSheet() ? SheetTextInput : TextInput;
  return (
    <Component
      maxFontSizeMultiplier={1.6}
      placeholderTextColor={useColor('quiet')}
      cursorColor={useColor('accent')}
      {...props}
    />
  );
}
