import { addDays, countTo, type LocalDate } from '@rung/domain';

const HEADER =
  'Date,Workout Name,Duration,Exercise Name,Set Order,Weight,Reps,Distance,Seconds,Notes,Workout Notes,RPE';

const DAYS: Record<string, [name: string, kg: number, reps: number][]> = {
  'Bells A': [
    ['Kettlebell Swing', 24, 10],
    ['Overhead Press (Kettlebell)', 16, 5],
    ['Goblet Squat (Kettlebell)', 20, 8],
    ['Pull Up', 0, 5],
  ],
  'Gym day': [
    ['Deadlift (Barbell)', 90, 3],
    ['Bench Press (Barbell)', 60, 5],
    ['Bent Over Row (Barbell)', 50, 8],
    ['Bicep Curl (Dumbbell)', 12.5, 10],
  ],
  'Bells B': [
    ['Snatch (Kettlebell)', 16, 8],
    ['Kettlebell Turkish Get Up', 16, 1],
    ['Gorilla Row (Kettlebell)', 20, 8],
    ['Push Up', 0, 12],
  ],
};

export const SETS_IN_A_WORKOUT = 20;

/** What Strong would export for someone who has trained about 400 times a year up to this date. */
export function strongExport(workouts: number, lastDate: LocalDate): string {
  const days = Object.entries(DAYS);
  const lines = countTo(workouts).flatMap(number => {
    const [title, lifts] = days[number % days.length] ?? ['', []];
    const date = addDays(lastDate, -Math.floor((workouts - number) * 0.91));
    const start = `${date} ${number % 2 === 0 ? '18:30' : '07:10'}:05`;
    return lifts.flatMap(([name, kg, reps]) =>
      countTo(SETS_IN_A_WORKOUT / lifts.length).map(set => {
        const effort = set > 3 ? 7.5 : '';
        return `${start},"${title}",45m,"${name}",${set},${kg},${reps + (number % 4)},0,0,,,${effort}`;
      }),
    );
  });
  return [HEADER, ...lines, ''].join('\n');
}
