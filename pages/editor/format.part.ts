import {formatText} from './assist/format/formatText';
import {offer} from './assist/parts/offer';

offer({formatText});
