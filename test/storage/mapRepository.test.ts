import {mapRepository} from '../support/mapRepository';
import {repositoryContract} from './contract';

repositoryContract(mapRepository);
