import type { ChatMessage } from '@rung/contract';
import { Button, Card, Icon, Text } from '@rung/ui';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { CitedSessions } from '@/features/coach/CitedSessions';
import { useOpenPaidScreen } from '@/features/paywall/useSubscription';
import { t } from '@/i18n';
import { ActionButton } from './ActionButton';

const BULLET = '• ';

/** "Press: 3 × 5 with 16 kg" */
function Item({ line }: { line: string }): ReactNode {
  const [name, ...rest] = line.split(': ');
  return (
    <View accessible role="listitem" className="border-l-2 border-accent pl-3">
      <Text variant={rest.length > 0 ? 'emphasis' : 'body'}>{name}</Text>
      {rest.length > 0 && (
        <Text variant="small" tone="quiet">
          {rest.join(': ')}
        </Text>
      )}
    </View>
  );
}

function Paragraph({ text }: { text: string }): ReactNode {
  if (!text.startsWith(BULLET)) return <Text selectable>{text}</Text>;
  return (
    <View role="list" className="gap-2">
      {text.split('\n').map((line, index) => (
        <Item key={index} line={line.replace(BULLET, '')} />
      ))}
    </View>
  );
}

type AnswerProps = {
  message: ChatMessage;
  /** The buttons of an older answer may no longer fit, so only the last has them. */
  isLast: boolean;
};

export function Answer({ message, isLast }: AnswerProps): ReactNode {
  const openPaid = useOpenPaidScreen();
  const { text, citations, leadsToAdapting, actions = [], isEmergency } = message;
  const [opening = '', ...rest] = text.split('\n\n');

  return (
    <>
      <Card>
        {isEmergency ? (
          <View className="gap-2">
            <Icon name="circle-exclamation-point" tone="danger" size={32} />
            <Text role="heading" variant="heading" tone="danger">
              {opening}
            </Text>
          </View>
        ) : (
          <Paragraph text={opening} />
        )}
        {rest.map((paragraph, index) => (
          <Paragraph key={index} text={paragraph} />
        ))}
        <CitedSessions citations={citations} />
      </Card>
      {isLast && leadsToAdapting && (
        <Button
          label={t('coach.adapt.title')}
          variant="secondary"
          onPress={() => openPaid('Adapt')}
        />
      )}
      {isLast && actions.map((action, index) => <ActionButton key={index} action={action} />)}
    </>
  );
}
