import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { Touchable } from '../controls/Touchable';
import { OnDark } from '../theme/OnDark';

type CardProps = PropsWithChildren<{
  /** The one dark card of a screen. */
  isHero?: boolean;
  onPress?: () => void;
}>;

export function Card({ isHero, onPress, children }: CardProps): ReactNode {
  const className = isHero ? 'gap-3 rounded-hero bg-hero p-5' : 'gap-3 rounded-card bg-card p-4';
  const content = isHero ? <OnDark>{children}</OnDark> : children;

  if (!onPress) return <View className={className}>{content}</View>;
  return (
    <Touchable role="button" onPress={onPress} className={`${className} active:opacity-70`}>
      {content}
    </Touchable>
  );
}
