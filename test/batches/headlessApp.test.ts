import { describeBatch } from './describeBatch';

describeBatch(__filename);
