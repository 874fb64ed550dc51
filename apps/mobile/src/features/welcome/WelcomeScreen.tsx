import { useIsFocused } from '@react-navigation/native';
import { Button, OnDark, Scrim, Text } from '@rung/ui';
import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import still from '@/assets/montage-still.jpg';
import { LightStatusBar } from '@/components/LightStatusBar';
import { useCanAnimate } from '@/hooks/useCanAnimate';
import { t } from '@/i18n';
import type { ScreenProps } from '@/routes';
import { Montage } from './Montage';

export function WelcomeScreen({ navigation }: ScreenProps<'Welcome'>): ReactNode {
  const { bottom } = useSafeAreaInsets();
  const canAnimate = useCanAnimate();
  const isFocused = useIsFocused();
  return (
    <OnDark>
      <View className="flex-1 bg-page">
        <LightStatusBar />
        <Image source={still} style={StyleSheet.absoluteFill} />
        {canAnimate && isFocused && <Montage />}
        <ScrollView bounces={false} contentContainerClassName="grow justify-end">
          <Scrim>
            <View className="gap-3 px-gutter" style={{ paddingBottom: bottom + 16 }}>
              <Text variant="heading" tone="accent">
                {t('app.name')}
              </Text>
              <Text role="heading" variant="display">
                {t('account.welcome.line')}
              </Text>
              <Text className="pb-3">{t('account.welcome.text')}</Text>
              <Button
                label={t('account.signUp.title')}
                onPress={() => navigation.navigate('SignIn', { mode: 'signUp' })}
              />
              <Button
                label={t('account.signIn.title')}
                variant="secondary"
                onPress={() => navigation.navigate('SignIn', { mode: 'signIn' })}
              />
            </View>
          </Scrim>
        </ScrollView>
      </View>
    </OnDark>
  );
}
