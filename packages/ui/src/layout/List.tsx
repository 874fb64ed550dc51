import { Children, type PropsWithChildren, type ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from '../content/Icon';
import { Text } from '../content/Text';
import { Touchable } from '../controls/Touchable';
import type { Tone } from '../theme/colors';
import { useIsInSheet } from './sheetContext';
import { useHasLargeText } from './useHasLargeText';

/** A card of rows with a line between them. */
export function List({ children }: PropsWithChildren): ReactNode {
  // This drops the rows that are `false` or null, so that they get no line.
  const rows = Children.toArray(children);
  return (
    <View className={`overflow-hidden rounded-card ${useIsInSheet() ? 'bg-page' : 'bg-card'}`}>
      {Children.map(rows, (row, index) => (
        <>
          {index > 0 && <View className="mx-4 h-px bg-wash" />}
          {row}
        </>
      ))}
    </View>
  );
}

type RowProps = {
  title: string;
  detail?: string;
  value?: string;
  tone?: Tone;
  icon?: IconName;
  iconTone?: Tone;
  leading?: ReactNode;
  /** Takes the place of the chevron that a row which can be pressed ends in. */
  trailing?: ReactNode;
  isHighlighted?: boolean;
  onPress?: () => void;
};

type TitleLineProps = Pick<RowProps, 'title' | 'value' | 'tone' | 'isHighlighted'>;

function TitleLine({ title, value, tone, isHighlighted }: TitleLineProps): ReactNode {
  const heading = (
    <Text variant="emphasis" tone={tone} className="shrink">
      {title}
    </Text>
  );
  if (value === undefined) return heading;

  return (
    <View className="flex-row flex-wrap items-center justify-between gap-x-3">
      {heading}
      <Text tone={isHighlighted ? 'strong' : 'quiet'} className="shrink">
        {value}
      </Text>
    </View>
  );
}

export function Row({
  title,
  detail,
  value,
  tone,
  icon,
  iconTone = tone,
  leading,
  trailing,
  isHighlighted,
  onPress,
}: RowProps): ReactNode {
  const isStacked = useHasLargeText();
  const className = `min-h-14 flex-row items-center gap-3 px-4 py-2.5 ${isHighlighted ? 'bg-tint' : ''}`;
  const picture = icon ? <Icon name={icon} tone={iconTone} /> : leading;
  const content = (
    <>
      {!isStacked && picture}
      <View className="flex-1">
        {isStacked && picture && <View className="items-start py-1">{picture}</View>}
        <TitleLine title={title} value={value} tone={tone} isHighlighted={isHighlighted} />
        {detail !== undefined && (
          <Text variant="small" tone="quiet">
            {detail}
          </Text>
        )}
        {isStacked && trailing && <View className="items-start py-1">{trailing}</View>}
      </View>
      {!isStacked && trailing}
      {onPress && !trailing && <Icon name="chevron-right" tone="quiet" size={18} />}
    </>
  );

  if (!onPress) {
    return (
      <View accessible={!trailing} className={className}>
        {content}
      </View>
    );
  }
  return (
    <Touchable role="button" onPress={onPress} className={`${className} active:bg-wash`}>
      {content}
    </Touchable>
  );
}
