import {
  isOwnLift,
  ownLiftIds,
  recentLiftIds,
  searchLifts,
  type CoachState,
  type Lift,
  type LiftId,
} from '@rung/domain';
import { Button, Text, TextField } from '@rung/ui';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { AddLiftButton } from '@/features/ownLifts/AddLiftButton';
import { useCoachState } from '@/hooks/useUserContext';
import { t } from '@/i18n';
import { fitsFilter, LiftFilters, type LiftFilter } from './LiftFilters';
import { LiftSections, type LiftSection } from './LiftSections';

/** Longer than any name, and short enough that a pasted page cannot slow the search. */
const LONGEST_SEARCH = 200;

function sectionsToBrowse(coach: CoachState, liftIds: LiftId[]): LiftSection[] {
  const listed = new Set(liftIds);
  const recent = recentLiftIds(coach).filter(liftId => listed.has(liftId));
  const own = ownLiftIds(coach).filter(liftId => listed.has(liftId) && !recent.includes(liftId));
  return [
    { title: t('ownLifts.picker.recent'), liftIds: recent },
    { title: t('ownLifts.title'), liftIds: own },
    {
      title: recent.length + own.length > 0 ? t('ownLifts.picker.catalogue') : '',
      liftIds: liftIds.filter(liftId => !isOwnLift(liftId)),
    },
  ];
}

type LiftPickerProps = {
  /** Leaves out the lifts for which it is false. */
  canPick?: (liftId: LiftId) => boolean;
  /** What a lift that is created here must be counted in. */
  measure?: Lift['measure'];
  /** What a row ends in, for a picker that stays open and marks what was picked. */
  trailingOf?: (liftId: LiftId) => ReactNode;
  onPick: (liftId: LiftId) => void;
};

/** Finds or creates a lift. It scrolls itself, so it goes in a `Screen` with `hasOwnScroll`. */
export function LiftPicker({ canPick, measure, trailingOf, onPick }: LiftPickerProps): ReactNode {
  const coach = useCoachState();
  const [search, setSearch] = useState('');
  const [filter, setFilter] = useState<LiftFilter>({});

  const name = search.trim();
  const found = searchLifts(name, coach.ownLifts).filter(liftId => canPick?.(liftId) ?? true);
  const shown = found.filter(liftId => fitsFilter(liftId, filter));
  const isFilteredOut = found.length > 0 && shown.length === 0;

  return (
    <>
      <TextField
        label={t('ownLifts.picker.search')}
        value={search}
        onChangeText={setSearch}
        maxLength={LONGEST_SEARCH}
        autoCorrect={false}
        returnKeyType="search"
        className="px-gutter py-3"
      />
      <LiftSections
        sections={name ? [{ title: '', liftIds: shown }] : sectionsToBrowse(coach, shown)}
        header={
          found.length > 0 ? (
            <LiftFilters liftIds={found} filter={filter} onChange={setFilter} />
          ) : undefined
        }
        footer={
          <View className="gap-3 px-gutter py-3">
            {shown.length === 0 && (
              <Text tone="quiet" className="text-center">
                {isFilteredOut ? t('ownLifts.picker.filteredOut') : t('ownLifts.picker.noMatch')}
              </Text>
            )}
            {isFilteredOut && (
              <Button label={t('ownLifts.picker.clearFilters')} onPress={() => setFilter({})} />
            )}
            <AddLiftButton
              name={name}
              measure={measure}
              isPrimary={found.length === 0}
              onAdded={onPick}
            />
          </View>
        }
        trailingOf={trailingOf}
        onPress={onPick}
      />
    </>
  );
}
