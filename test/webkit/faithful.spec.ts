import {testPrograms} from '../e2e/preview/comparisons';
import {testMistakes} from '../e2e/preview/mistakes';
import {test} from './support';

testPrograms(test);

testMistakes(test);
