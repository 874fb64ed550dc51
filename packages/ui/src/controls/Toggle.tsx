import type { ReactNode } from 'react';
import { Switch } from 'react-native';
import { useColor } from '../theme/colors';
import { Touchable } from './Touchable';

type ToggleProps = { label: string; isOn: boolean; onChange: (isOn: boolean) => void };

export function Toggle({ label, isOn, onChange }: ToggleProps): ReactNode {
  const trackColor = { true: useColor('accent'), false: useColor('outline') };
  return (
    // The platform's switch is smaller than a thumb, so the space around it toggles too.
    <Touchable
      accessible={false}
      focusable={false}
      onPress={() => onChange(!isOn)}
      className="min-h-12 min-w-12 justify-center"
    >
      <Switch aria-label={label} value={isOn} onValueChange={onChange} trackColor={trackColor} />
    </Touchable>
  );
}
