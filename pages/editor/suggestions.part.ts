import {suggest} from './assist/completion/suggest';
import {offer} from './assist/parts/offer';

offer({suggest});
