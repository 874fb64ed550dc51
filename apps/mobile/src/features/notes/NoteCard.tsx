import { Card, Icon, List, Row, Text } from '@rung/ui';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { t } from '@/i18n';

type NoteCardProps = { note: string; addLabel: string; lines?: number; onPress: () => void };

/** A note, or with none, the way to add one. */
export function NoteCard({ note, addLabel, lines, onPress }: NoteCardProps): ReactNode {
  if (note === '') {
    return (
      <List>
        <Row icon="pencil" iconTone="accent" title={addLabel} onPress={onPress} />
      </List>
    );
  }
  return (
    <Card onPress={onPress}>
      <View className="flex-row gap-3">
        <View className="flex-1 gap-0.5">
          <Text variant="label" tone="accent">
            {t('notes.label')}
          </Text>
          <Text numberOfLines={lines}>{note}</Text>
        </View>
        <Icon name="pencil" tone="quiet" size={18} />
      </View>
    </Card>
  );
}
