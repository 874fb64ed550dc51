import type { ReactNode } from 'react';
import { Switch } from 'react-native';
import { useColor } from '../theme/colors';

type ToggleProps = { label: string; isOn: boolean; onChange: (isOn: boolean) => void };

export function Toggle({ label, isOn, onChange }: ToggleProps): ReactNode {
  const trackColor = { true: useColor('accent'), false: useColor('outline') };
  return (
    <Switch aria-label={label} value={isOn} onValueChange={onChange} trackColor={trackColor} />
  );
}
