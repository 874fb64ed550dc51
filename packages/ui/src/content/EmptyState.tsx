import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useIsShortScreen } from '../layout/useIsShortScreen';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

type EmptyStateProps = { icon: IconName; title: string; text: string; action?: ReactNode };

export function EmptyState({ icon, title, text, action }: EmptyStateProps): ReactNode {
  const padding = useIsShortScreen() ? 'py-2' : 'py-10';
  return (
    <View className={`items-center gap-3 px-4 ${padding}`}>
      <View className="size-16 items-center justify-center rounded-full bg-card">
        <Icon name={icon} tone="accent" size={28} />
      </View>
      <Text role="heading" variant="heading" className="text-center">
        {title}
      </Text>
      <Text tone="quiet" className="pb-2 text-center">
        {text}
      </Text>
      {action}
    </View>
  );
}
