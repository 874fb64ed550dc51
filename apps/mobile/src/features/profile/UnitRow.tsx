import type { Profile } from '@rung/domain';
import { Row, Segments, type IconName } from '@rung/ui';
import type { ReactNode } from 'react';
import { changeProfile } from '@/application/choices';
import { useRunAction } from '@/hooks/useRunAction';

type UnitRowProps<Name> = {
  icon: IconName;
  title: string;
  units: readonly Name[];
  selected: Name;
  changeFor: (unit: Name) => Partial<Profile>;
};

export function UnitRow<Name extends string>({
  icon,
  title,
  units,
  selected,
  changeFor,
}: UnitRowProps<Name>): ReactNode {
  const run = useRunAction();
  return (
    <Row
      icon={icon}
      title={title}
      trailing={
        <Segments
          label={title}
          values={units}
          selected={selected}
          labelOf={String}
          onSelect={unit => run(context => changeProfile(context, changeFor(unit)))}
        />
      }
    />
  );
}
