import {expand} from './assist/emmet/expand';
import {offer} from './assist/parts/offer';

offer({expand});
