import { programsFor, walksThrough } from './lifters';
import { describePromises } from './promises';

describePromises(walksThrough(programsFor('advanced'), 1));
