import { programsFor, walksThrough } from './lifters';
import { describePromises } from './promises';

describePromises(walksThrough(programsFor('intermediate'), 1));
