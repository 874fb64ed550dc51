import { IconButton, Text } from '@rung/ui';
import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import { t } from '@/i18n';

type HeaderProps = PropsWithChildren<{
  title?: string;
  /** For a screen that keeps running when it is left. */
  minimizes?: boolean;
  action?: ReactNode;
  onBack?: () => void;
}>;

export function Header({ title, minimizes, action, onBack, children }: HeaderProps): ReactNode {
  const navigation = useStackNavigation();
  return (
    <View className="flex-row items-center gap-3 px-gutter pt-2 pb-1">
      <IconButton
        icon={minimizes ? 'chevron-down' : 'chevron-left'}
        label={minimizes ? t('common.minimize') : t('common.back')}
        onPress={onBack ?? (() => navigation.goBack())}
      />
      <View className="flex-1">
        {title !== undefined && (
          <Text
            role="heading"
            variant="lead"
            maxFontSizeMultiplier={1.2}
            numberOfLines={2}
            className="text-center"
          >
            {title}
          </Text>
        )}
        {children}
      </View>
      {action ?? <View className="w-12" />}
    </View>
  );
}
