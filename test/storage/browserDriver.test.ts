import {memoryDriver} from '../support/repository';
import {driverContract} from './contract';

driverContract(memoryDriver);
