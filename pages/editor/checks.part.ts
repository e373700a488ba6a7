import {checkJobs} from './assist/problems/checkJobs';
import {offer} from './assist/parts/offer';

offer(checkJobs);
